import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from '../basics/Card';
import Icon from '../basics/Icon';
import { Row } from '../basics/layout';
import Text from '../basics/Text';
import { useFontScale } from '../useFontScale';

const MIN_CARD_WIDTH = 104;

const ChoiceCards = ({ options, value, onChange, label, disabled, style }) => {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap style={style}>
      {options.map((option) => (
        <Card
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          isHighlighted={option.value === value}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
          style={[styles.card, { flexBasis }]}
        >
          {Boolean(option.icon) && (
            <Icon
              name={option.icon}
              size={24}
              color={option.value === value ? 'brandText' : 'textSecondary'}
              style={styles.icon}
            />
          )}
          <Text variant="label">{option.label}</Text>
          {Boolean(option.description) && (
            <Text variant="caption" color="textSecondary">
              {option.description}
            </Text>
          )}
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  icon: { marginBottom: spacing.sm },
});

export default ChoiceCards;
