import { useGetAccountQuery } from '../features/auth/api';
import useBracketUpdates from '../features/bracket/useBracketUpdates';
import { useListTicketsQuery } from '../features/checkIn/api';
import useEntryUpdates from '../features/entries/useEntryUpdates';
import useEventUpdates from '../features/events/useEventUpdates';
import useMessageEffects from '../features/messages/useMessageEffects';
import useNotificationEffects from '../features/notifications/useNotificationEffects';
import useReportUpdates from '../features/reports/useReportUpdates';
import useScoreSender from '../features/scoring/queue/useScoreSender';
import useStatsUpdates from '../features/stats/useStatsUpdates';
import { useSocketConnection } from '../services/socketHooks';

/** Runs the app-wide effects of a signed-in user. It unmounts at sign-out. */
const SessionEffects = () => {
  useSocketConnection();
  useGetAccountQuery();
  useMessageEffects();
  useReportUpdates();
  useEventUpdates();
  useNotificationEffects();
  useBracketUpdates();
  useScoreSender();
  useEntryUpdates();
  // Every ticket is cached, so that it opens offline without a prior visit.
  useListTicketsQuery();
  useStatsUpdates();
  return null;
};

export default SessionEffects;
