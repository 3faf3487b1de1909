import { View } from 'react-native';

const DEGREES_PER_RADIAN = 180 / Math.PI;

const formatCssGradient = ({ colors, locations, start, end }) => {
  // CSS measures the angle clockwise from the upward direction.
  const angle = Math.atan2(end.x - start.x, start.y - end.y) * DEGREES_PER_RADIAN;
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  return `linear-gradient(${angle}deg, ${stops.join(', ')})`;
};

const LinearGradientStandIn = ({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...viewProps
}) => (
  <View
    {...viewProps}
    style={[style, { backgroundImage: formatCssGradient({ colors, locations, start, end }) }]}
  />
);

export default LinearGradientStandIn;
