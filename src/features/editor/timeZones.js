import moment from 'moment-timezone';

import { formatTimeZone } from '../events/labels';

const FALLBACK_TIME_ZONE = 'UTC';

/** A device can report a name outside the IANA database, such as "GMT+09:00". */
export const resolveTimeZone = (name) => (moment.tz.zone(name) ? name : FALLBACK_TIME_ZONE);

/** Lists each country's zones, which leaves out the database's legacy aliases. */
const listCountryZones = () =>
  moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));

/** Lists `selectedTimeZone`, UTC and then the rest from west to east, with offsets at `date`. */
export const listTimeZoneOptions = (selectedTimeZone, date) => {
  const timestamp = date ? Date.parse(date) : Date.now();
  const getMinutesBehindUtc = (timeZone) => moment.tz.zone(timeZone).utcOffset(timestamp);
  const countryZones = listCountryZones()
    .sort()
    .sort((first, second) => getMinutesBehindUtc(second) - getMinutesBehindUtc(first));

  return [...new Set([selectedTimeZone, FALLBACK_TIME_ZONE, ...countryZones])].map((value) => ({
    value,
    label: value.includes('/')
      ? `${formatTimeZone(value)} (UTC${moment.tz(timestamp, value).format('Z')})`
      : value,
  }));
};
