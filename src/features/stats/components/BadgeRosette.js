import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Polygon, Stop } from 'react-native-svg';

import { Icon, Text } from '../../../components';
import { coverGradients, useTheme } from '../../../theme';

const COUNTER_ARTWORK = {
  joined: { icon: 'ticket-confirmation', gradient: coverGradients.teal },
  matches_won: { icon: 'sword-cross', gradient: coverGradients.crimson },
  podiums: { icon: 'podium', gradient: coverGradients.violet },
  championships: { icon: 'trophy', gradient: coverGradients.amber },
  hosted: { icon: 'bullhorn', gradient: coverGradients.green },
  participants_hosted: { icon: 'account-group', gradient: coverGradients.magenta },
};

// Coordinates are in a 100 × 116 view box, with the disc in its upper 100 × 100 square.
const HEIGHT_RATIO = 1.16;
const CENTER = 50;
const VERTEX_COUNT = 32;
const RIBBONS_PATH = 'M30 74 18 108 33 104 41 115 50 88 59 115 67 104 82 108 70 74Z';
const RIM_POINTS = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  const radius = index % 2 === 0 ? 46 : 41;
  return `${CENTER + radius * Math.sin(angle)},${CENTER - radius * Math.cos(angle)}`;
}).join(' ');

/** A badge's artwork. It is grey while the badge is locked, and hidden from screen readers. */
const BadgeRosette = ({ badge, size = 72 }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  const { icon, gradient } = COUNTER_ARTWORK[badge.counter];
  const isEarned = Boolean(badge.earnedAt);
  const [startColor, endColor] = isEarned ? gradient : [colors.inset, colors.inset];
  const rimColor = isEarned ? colors.brand : colors.track;
  const symbolColor = isEarned ? 'onCover' : 'textSecondary';

  return (
    <View aria-hidden>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="0 0 100 116">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path d={RIBBONS_PATH} fill={isEarned ? endColor : colors.track} />
        <Polygon
          points={RIM_POINTS}
          fill={rimColor}
          stroke={rimColor}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Circle cx={CENTER} cy={CENTER} r={35} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon name={icon} size={size * (badge.target > 1 ? 0.3 : 0.4)} color={symbolColor} />
        {badge.target > 1 && (
          <Text
            variant="label"
            color={symbolColor}
            allowFontScaling={false}
            style={{ fontSize: size * 0.17, lineHeight: size * 0.2 }}
          >
            {badge.target}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});

export default BadgeRosette;
