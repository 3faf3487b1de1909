import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme';

/** A decorative icon. `color` is a key of the theme's `colors`, or a value taken from them. */
const Icon = ({ name, size = 20, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
