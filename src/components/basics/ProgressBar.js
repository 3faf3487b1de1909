import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../theme';

const ProgressBar = ({ value, max = 1, label, tone = 'brand', style }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percentage = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  const backgroundColor = tone === 'neutral' ? colors.textSecondary : colors[tone];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
    fill: { height: '100%', borderRadius: radii.pill },
  });

export default ProgressBar;
