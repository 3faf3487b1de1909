import i18n from '../../i18n';
import { getDisplayName } from '../../utils/displayName';

const STATUS_STYLES = {
  pending: { tone: 'brand', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-circle-outline' },
  waitlisted: { tone: 'warning', icon: 'timer-sand' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  removed: { tone: 'error', icon: 'account-remove-outline' },
  withdrawn: { tone: 'neutral', icon: 'exit-to-app' },
  checkedIn: { tone: 'success', icon: 'check-decagram' },
};

/** Returns the `{label, tone, icon}` of an entry or a team. */
export const describeStatus = ({ status, checkedIn }) => {
  const statusName = checkedIn ? 'checkedIn' : status;
  return { label: i18n.t(`entries.statuses.${statusName}`), ...STATUS_STYLES[statusName] };
};

export const getEntrantName = (entry) => getDisplayName(entry, i18n.t);

export const listEntrantRoles = (entry) => [
  entry.isCaptain && i18n.t('entries.captain'),
  !entry.userId && i18n.t('entries.guest'),
];
