import { Stack, SkeletonList } from '../../../components';

const DashboardSkeleton = () => (
  <Stack gap="sm">
    <SkeletonList variant="tile" isPadded />
    <SkeletonList variant="block" count={1} height={170} isPadded />
    <SkeletonList variant="block" count={1} height={64} isPadded />
    <SkeletonList variant="tile" count={4} isPadded />
    <SkeletonList count={3} isPadded />
  </Stack>
);

export default DashboardSkeleton;
