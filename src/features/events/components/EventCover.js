import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme } from '../../../theme';
import { getGenreStyle } from '../genres';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const STRIPE_OFFSETS = ['-4%', '13%', '30%', '47%', '64%', '81%', '98%'];
const BANNER_ICON_SIZE = 190;
const TILE_ICON_RATIO = 0.9;

/**
 * With `size`, a tile of that width, which is square unless its row stretches it. Without, a banner
 * that darkens under its white `children`.
 */
const EventCover = ({
  event,
  size,
  iconSize = size ? size * TILE_ICON_RATIO : BANNER_ICON_SIZE,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { LinearGradient } = useServices().components;
  const { icon, gradient } = getGenreStyle(event.genre);

  return (
    <View
      style={[
        styles.cover,
        Boolean(size) && [styles.tile, { width: size, minHeight: size }],
        style,
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <LinearGradient
          colors={gradient}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={StyleSheet.absoluteFill}
        />
        {STRIPE_OFFSETS.map((left) => (
          <View key={left} style={[styles.stripe, { left }]} />
        ))}
        <View style={[styles.icon, { right: -iconSize / 10, bottom: -iconSize / 8 }]}>
          <Icon name={icon} size={iconSize} color="onCover" />
        </View>
        {!size && (
          <LinearGradient
            colors={[colors.coverPattern, colors.coverScrim]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    cover: { overflow: 'hidden', backgroundColor: colors.black },
    tile: { borderRadius: radii.sm },
    stripe: {
      position: 'absolute',
      top: '-50%',
      width: '7%',
      height: '200%',
      backgroundColor: colors.coverPattern,
      transform: [{ rotate: '24deg' }],
    },
    icon: { position: 'absolute', opacity: 0.3, transform: [{ rotate: '-12deg' }] },
  });

export default EventCover;
