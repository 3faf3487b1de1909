import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { avatarColors, pickByKey, radii, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const RING_WIDTH = 2;

/**
 * `avatarUrl` is a path on the API server or an absolute URI. The initial stays
 * visible while the image loads and when it fails to load.
 */
const Avatar = ({ name, avatarUrl, size = 40, ringColor, style }) => {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  const [initial] = Array.from(name?.trim() ?? '');
  const uri = avatarUrl?.startsWith('/') ? `${apiUrl}${avatarUrl}` : avatarUrl;
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: pickByKey(avatarColors, name ?? ''),
  };
  const ringStyle = ringColor && {
    borderWidth: RING_WIDTH,
    borderColor: colors[ringColor] ?? ringColor,
  };

  return (
    <View aria-hidden style={[styles.circle, circleStyle, ringStyle, style]}>
      {initial ? (
        <Text
          variant="heading"
          color="white"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.6} color="white" />
      )}
      {Boolean(uri) && (
        <Image accessibilityIgnoresInvertColors source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});

export default Avatar;
