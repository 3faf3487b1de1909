import moment from 'moment';

import { formatLongDate, formatShortDate, formatTime } from '../../utils/dates';
import { getDisplayName } from '../../utils/displayName';

export const ROOM_ICONS = {
  team: 'shield-account',
  group: 'account-group',
  table: 'table-chair',
};

export const getThreadTitle = ({ kind, name, otherUser }, t) =>
  kind === 'direct' ? getDisplayName(otherUser, t) : t(`messages.roomTitles.${kind}`, { name });

const countDaysSince = (value) =>
  moment().startOf('day').diff(moment(value).startOf('day'), 'days');

/** "Today", "Yesterday" or "Friday 15 January" */
export const formatDayLabel = (value, t) =>
  [t('messages.days.today'), t('messages.days.yesterday')][countDaysSince(value)] ??
  formatLongDate(value);

/** "19:00", "Yesterday" or "15 Jan" */
export const formatActivityTime = (value, t) =>
  [formatTime(value), t('messages.days.yesterday')][countDaysSince(value)] ??
  formatShortDate(value);
