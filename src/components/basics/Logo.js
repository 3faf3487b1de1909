import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Icon from './Icon';

const Logo = ({ size = 72, icon = 'trophy', style }) => {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors.brand,
  };

  return (
    <View style={[styles.tile, tileStyle, style]}>
      <Icon name={icon} size={size * 0.62} color="onBrand" />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default Logo;
