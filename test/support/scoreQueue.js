import { getCompetitorsBySide } from '../../src/features/scoring/descriptions';
import { createQueuedScore, enqueueScore } from '../../src/features/scoring/queue/queueActions';

/** Queues a 2–0 for `match` of `bracket`, as the signed-in user of `runtime`. */
export const queueScore = (runtime, bracket, match) =>
  runtime.dispatch(
    enqueueScore(
      createQueuedScore({
        event: { id: bracket.eventId, title: 'Blitz Open' },
        match,
        competitorsBySide: getCompetitorsBySide(match, bracket.competitors),
        result: { scoreA: 2, scoreB: 0 },
      }),
    ),
  );
