import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Row, Text } from '../../../components';
import { spacing } from '../../../theme';

const ARRIVAL_DURATION_MS = 450;
const ARRIVAL_DISTANCE = 48;

/** Slides the name in when a competitor advances into the match, but not when the row is recycled. */
const useArrivalStyle = (matchId, entryId) => {
  const progress = useSharedValue(1);
  const previousRef = useRef({ matchId, entryId });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { matchId, entryId };
    if (entryId && previous.matchId === matchId && previous.entryId !== entryId) {
      progress.set(0);
      progress.set(withTiming(1, { duration: ARRIVAL_DURATION_MS }));
    }
  }, [entryId, matchId, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (progress.get() - 1) * ARRIVAL_DISTANCE }],
  }));
};

const MatchSide = ({ matchId, competitor, name, scoreText, isWinner, isLoser, height }) => {
  const arrivalStyle = useArrivalStyle(matchId, competitor?.entryId);
  const color = competitor && !isLoser ? 'text' : 'textSecondary';

  return (
    <Row gap="xs" style={[styles.side, { height }]}>
      <Animated.View style={[styles.identity, arrivalStyle]}>
        {competitor && (
          <Text variant="micro" color="textSecondary" style={styles.seed}>
            {competitor.seed}
          </Text>
        )}
        <Text
          variant={isWinner ? 'label' : 'bodySmall'}
          color={color}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
      </Animated.View>
      <Text variant="label" color={isWinner ? 'brandText' : color}>
        {scoreText}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { paddingHorizontal: spacing.sm + spacing.xxs },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  seed: { minWidth: spacing.md + spacing.xxs },
  name: { flex: 1 },
});

export default MatchSide;
