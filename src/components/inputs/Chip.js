import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../theme';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import { useIsLargeText } from '../useFontScale';

/** With `onRemove`, the chip shows a cross and a press anywhere on it removes it. */
const Chip = ({
  label,
  count,
  icon,
  isSelected = false,
  onPress,
  onRemove,
  style,
  ...touchableProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'onBrand' : 'textSecondary';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={color}>
          {count}
        </Text>
      )}
      {onRemove && <Icon name="close" size={16} color={color} />}
    </View>
  );

  if (!onPress && !onRemove) {
    return <View style={[styles.static, style]}>{pill}</View>;
  }
  return (
    <Touchable
      label={onRemove && t('components.removeItem', { name: label })}
      onPress={onRemove ?? onPress}
      style={[styles.target, style]}
      {...touchableProps}
    >
      {pill}
    </Touchable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    static: { maxWidth: '100%' },
    target: {
      justifyContent: 'center',
      maxWidth: '100%',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 36,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    selected: { backgroundColor: colors.brand },
    label: { flexShrink: 1 },
  });

export default Chip;
