import { View } from 'react-native';
import { radii } from '../../theme';
import Shimmer from './Shimmer';

const SkeletonBlock = ({ width, height = 16, radius = radii.sm, style }) => (
  <View style={[{ width }, style]}>
    <Shimmer>
      <View style={{ height, borderRadius: radius }} />
    </Shimmer>
  </View>
);

export default SkeletonBlock;
