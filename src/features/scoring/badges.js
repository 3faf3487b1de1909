import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const OUTCOME_TONES = { win: 'success', draw: 'neutral', loss: 'error' };

/** Returns the StatusBadge props of a competitor's `outcome`: 'win', 'draw' or 'loss'. */
export const getOutcomeBadge = (outcome, t) => ({
  label: t(`bracket.outcomes.${outcome}`),
  tone: OUTCOME_TONES[outcome],
});

/** Returns the StatusBadge props of the most urgent status of `match`, or null. */
export const getMatchBadge = (match, t) => {
  const { syncStatus, report, status, station, scheduledAt } = match;
  if (syncStatus) {
    const isError = ['conflict', 'failing'].includes(syncStatus);
    return {
      label: t(`scoring.syncStatuses.${syncStatus}`),
      tone: isError ? 'error' : 'warning',
      icon: isError ? 'alert-circle-outline' : 'cloud-off-outline',
    };
  }
  if (report) {
    return report.isDisputed
      ? { label: t('scoring.states.disputed'), tone: 'error', icon: 'flag-outline' }
      : { label: t('scoring.report.unconfirmed'), tone: 'warning' };
  }
  if (status === 'live') {
    const label = joinDetails([
      t('scoring.states.live'),
      station && t('scoring.start.stationName', { station }),
    ]);
    return { label, tone: 'live' };
  }
  if (status === 'void') {
    return { label: t('scoring.notPlayed') };
  }
  return status === 'scheduled' && scheduledAt
    ? { label: formatDateTime(scheduledAt), icon: 'clock-outline' }
    : null;
};
