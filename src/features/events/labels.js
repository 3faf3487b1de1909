import i18n from '../../i18n';
import timeZoneCities from '../../i18n/timeZoneCities';
import { describeStatus } from '../entries/labels';
import { isEventActive, isEventFull } from './eventRules';

const STATUS_TONES = {
  draft: 'neutral',
  ongoing: 'live',
  completed: 'neutral',
  cancelled: 'error',
};

/** A draft may have no title. */
export const getEventTitle = (event) => event.title || i18n.t('events.untitled');

/** A region or platform that is not a preset is displayed as the organizer wrote it. */
export const formatRegion = (region) =>
  i18n.t(`events.regions.${region}`, { defaultValue: '' }) || region;

export const formatPlatform = (platform) =>
  i18n.t(`events.platforms.${platform}`, { defaultValue: '' }) || platform;

/** Returns the `{label, tone}` that matters most to the user about `event`, or null. */
export const getEventBadge = (event) => {
  const statusBadge = {
    label: i18n.t(`events.statuses.${event.status}`),
    tone: STATUS_TONES[event.status],
  };
  if (!isEventActive(event)) {
    return statusBadge;
  }
  if (event.pendingCount > 0) {
    return { label: i18n.t('events.card.pending', { count: event.pendingCount }), tone: 'brand' };
  }
  if (event.myEntry) {
    const { label, tone } = describeStatus(event.myEntry);
    return { label, tone };
  }
  if (event.status === 'ongoing') {
    return statusBadge;
  }
  return isEventFull(event) ? { label: i18n.t('events.card.full'), tone: 'warning' } : null;
};

/** "America/New_York" becomes "New York", in the app's language. */
export const formatTimeZone = (timeZone) =>
  timeZoneCities[i18n.language]?.[timeZone] ?? timeZone.split('/').pop().replaceAll('_', ' ');

const PLACING_PRIZE_COUNT = 3;

/** The first rewards of a competition go to its top placings. */
export const isPlacingPrize = (format, index) => format !== 'meetup' && index < PLACING_PRIZE_COUNT;
