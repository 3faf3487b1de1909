import { StyleSheet } from 'react-native';

import { Fill, Row, SkeletonBlock, SkeletonList, Stack } from '../../../components';
import { radii, spacing } from '../../../theme';

const CARD_HEIGHT = 104;

const BracketSkeleton = ({ isTable }) => (
  <Stack gap="lg" style={styles.skeleton}>
    <SkeletonBlock height={40} radius={radii.lg} />
    {isTable ? (
      <SkeletonList />
    ) : (
      <Row gap="xxl">
        <Fill>
          <SkeletonList variant="block" count={4} height={CARD_HEIGHT} />
        </Fill>
        <Stack style={styles.nextRound}>
          <SkeletonBlock height={CARD_HEIGHT} radius={radii.md} />
          <SkeletonBlock height={CARD_HEIGHT} radius={radii.md} />
        </Stack>
      </Row>
    )}
  </Stack>
);

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  nextRound: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-around' },
});

export default BracketSkeleton;
