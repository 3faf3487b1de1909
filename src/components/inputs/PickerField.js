import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { sizes, spacing } from '../../theme';
import Icon from '../basics/Icon';
import IconButton from '../basics/IconButton';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/** A field that displays `valueText` and opens a picker through `onPress`. */
const PickerField = ({
  label,
  valueText,
  placeholder,
  icon,
  error,
  hint,
  disabled,
  onPress,
  onClear,
  style,
}) => {
  const { t } = useTranslation();
  const displayText = valueText ?? placeholder ?? t('components.choose');
  const isClearable = Boolean(onClear && valueText);

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <InputBox
        isInvalid={Boolean(error)}
        trailing={
          isClearable && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('components.clearItem', { name: label })}
              onPress={onClear}
            />
          )
        }
      >
        <Touchable
          label={`${label}, ${displayText}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          {Boolean(icon) && <Icon name={icon} color="textSecondary" />}
          <Text color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
            {displayText}
          </Text>
          {!isClearable && <Icon name="chevron-down" color="textSecondary" />}
        </Touchable>
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input - 2 * sizes.border,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

export default PickerField;
