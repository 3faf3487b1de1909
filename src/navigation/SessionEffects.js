import { useGetAccountQuery } from '../features/auth/api';
import useEventUpdates from '../features/events/useEventUpdates';
import useTicketSync from '../features/checkIn/useTicketSync';
import useEntryUpdates from '../features/entries/useEntryUpdates';
import useNotificationEffects from '../features/notifications/useNotificationEffects';
import useBracketUpdates from '../features/bracket/useBracketUpdates';
import useMessageEffects from '../features/messages/useMessageEffects';
import useReportEffects from '../features/reports/useReportEffects';
import useScoreSender from '../features/scoring/queue/useScoreSender';
import useStatsUpdates from '../features/stats/useStatsUpdates';
import { useSocketConnection } from '../services/socketHooks';

/** Runs the app-wide effects of a signed-in user. It unmounts at sign-out. */
const SessionEffects = () => {
  useSocketConnection();
  useGetAccountQuery();
  useMessageEffects();
  useReportEffects();
  useEventUpdates();
  useNotificationEffects();
  useBracketUpdates();
  useScoreSender();
  useEntryUpdates();
  useTicketSync();
  useStatsUpdates();
  return null;
};

export default SessionEffects;
