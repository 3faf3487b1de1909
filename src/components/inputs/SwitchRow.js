import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../theme';
import ListRow from '../basics/ListRow';
import Touchable from '../basics/Touchable';

const TRACK_WIDTH = 46;
const THUMB_SIZE = 20;
const THUMB_INSET = 4;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** The whole row is the switch, which makes the title part of the touch target. */
const SwitchRow = ({ title, subtitle, icon, value, onValueChange, disabled, style }) => {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={style}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      padding: THUMB_INSET,
      borderRadius: radii.pill,
      backgroundColor: colors.switchTrack,
    },
    activeTrack: { backgroundColor: colors.brand },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.white,
    },
    activeThumb: { backgroundColor: colors.onBrand },
  });

export default SwitchRow;
