import { StyleSheet, View } from 'react-native';
import { getToneColorNames, sizes, useTheme } from '../../theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'brand', size = sizes.iconTile, style }) => {
  const { colors } = useTheme();
  const { foreground, background } = getToneColorNames(tone);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.tile, tileStyle, style]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
