import moment from 'moment-timezone';

import i18n from '../i18n';
import { capitalizeText } from './text';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** A line can break after a dash even when a no-break space follows it. */
const preventRangeBreaks = (text) =>
  text.replaceAll(' ', NO_BREAK_SPACE).replace(/[–〜]/, `$&${WORD_JOINER}`);

// Each function takes a Date or an ISO 8601 string. Without `timeZone` it uses the device's.

const parseInZone = (value, timeZone) => (timeZone ? moment.tz(value, timeZone) : moment(value));

/** Formats with `patternKey`, or with its variant that has the year when that is not this year. */
const formatDay = (value, timeZone, patternKey) => {
  const date = parseInZone(value, timeZone);
  const variant =
    date.year() === parseInZone(Date.now(), timeZone).year() ? 'thisYear' : 'otherYear';
  return date.format(i18n.t(`common.datePatterns.${patternKey}.${variant}`));
};

/** "15 Jan" */
export const formatShortDate = (value, timeZone) => formatDay(value, timeZone, 'short');

/** "15 Jan" in any year, where the context implies it. */
export const formatDayAndMonth = (value) =>
  moment(value).format(i18n.t('common.datePatterns.short.thisYear'));

/** "Fri 15 Jan" */
export const formatDate = (value, timeZone) => formatDay(value, timeZone, 'medium');

/** "Friday 15 January". It starts a line, so it is capitalized in every language. */
export const formatLongDate = (value, timeZone) =>
  capitalizeText(formatDay(value, timeZone, 'long'));

/** "19:00" */
export const formatTime = (value, timeZone) => parseInZone(value, timeZone).format('HH:mm');

/** "Fri 15 Jan · 19:00" */
export const formatDateTime = (value, timeZone) =>
  `${formatDate(value, timeZone)} · ${formatTime(value, timeZone)}`;

/** "19:00 – 23:00", which never breaks across lines. */
export const formatTimeRange = (start, end, timeZone) =>
  preventRangeBreaks(
    i18n.t('common.timeRange', {
      start: formatTime(start, timeZone),
      end: formatTime(end, timeZone),
    }),
  );

/** "Friday 15 January, 19:00 – 23:00", or one line for each date when the range spans days. */
export const formatDateRange = (start, end, timeZone) =>
  parseInZone(start, timeZone).isSame(parseInZone(end, timeZone), 'day')
    ? i18n.t('common.sameDayRange', {
        date: formatLongDate(start, timeZone),
        times: formatTimeRange(start, end, timeZone),
      })
    : i18n.t('common.multiDayRange', {
        start: capitalizeText(formatDateTime(start, timeZone)),
        end: capitalizeText(formatDateTime(end, timeZone)),
      });

/** "2 minutes ago" */
export const formatRelativeTime = (value) => moment(value).fromNow();
