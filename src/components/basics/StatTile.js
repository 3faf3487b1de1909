import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import Card from './Card';
import Text from './Text';

const StatTile = ({ label, value, caption, onPress, style, ...cardProps }) => {
  const valueVariant = useIsNarrowScreen() ? 'heading' : 'display';

  return (
    <Card accessible onPress={onPress} style={[styles.tile, style]} {...cardProps}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: spacing.xxs, padding: spacing.md },
  // Keeps the values of a row aligned when one label wraps.
  label: { flexGrow: 1 },
});

export default StatTile;
