import { ScrollBody, SkeletonList } from '../../../components';

/** A row of tiles, a chart and some rows. */
const FiguresSkeleton = () => (
  <ScrollBody>
    <SkeletonList variant="tile" count={3} />
    <SkeletonList variant="block" count={1} height={140} />
    <SkeletonList count={4} />
  </ScrollBody>
);

export default FiguresSkeleton;
