import { StyleSheet, View } from 'react-native';
import { getToneColorNames, radii, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const StatusBadge = ({ label, tone = 'neutral', icon, style }) => {
  const { colors } = useTheme();
  const { foreground, background } = getToneColorNames(tone);

  return (
    <View
      style={[
        styles.badge,
        tone === 'cover' && styles.cover,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {tone === 'live' && !icon && <Icon name="circle" size={7} color={foreground} />}
      {Boolean(icon) && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
  },
  cover: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default StatusBadge;
