import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { radii, useTheme } from '../../theme';

const SHIMMER_DURATION_MS = 1100;

/** `children` is one tree of plain Views, whose leaves become the placeholder shapes. */
const Shimmer = ({ children }) => {
  const { Skeleton } = useServices().components;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Skeleton
      backgroundColor={colors.skeleton}
      highlightColor={colors.skeletonHighlight}
      borderRadius={radii.xs}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}
    >
      {children}
    </Skeleton>
  );
};

export default Shimmer;
