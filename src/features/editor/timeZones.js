import moment from 'moment-timezone';

import { formatTimeZone } from '../events/labels';

const FALLBACK_TIME_ZONE = 'UTC';

/** A device can report a name outside the IANA database, such as "GMT+09:00". */
export const resolveTimeZone = (name) => (moment.tz.zone(name) ? name : FALLBACK_TIME_ZONE);

/** Lists each country's zones, which leaves out the database's legacy aliases. */
const listCountryZones = () =>
  moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));

const getTimestamp = (date) => (date ? Date.parse(date) : Date.now());

/** The label has the zone's offset at `date`. */
export const createTimeZoneOption = (value, date) => ({
  value,
  label: value.includes('/')
    ? `${formatTimeZone(value)} (UTC${moment.tz(getTimestamp(date), value).format('Z')})`
    : value,
});

/** Lists `selectedTimeZone`, UTC and then the rest from west to east. It unpacks every zone. */
export const listTimeZoneOptions = (selectedTimeZone, date) => {
  const timestamp = getTimestamp(date);
  const countryZones = listCountryZones()
    .sort()
    .map((name) => ({ name, minutesBehindUtc: moment.tz.zone(name).utcOffset(timestamp) }))
    .sort((first, second) => second.minutesBehindUtc - first.minutesBehindUtc)
    .map(({ name }) => name);

  return [...new Set([selectedTimeZone, FALLBACK_TIME_ZONE, ...countryZones])].map((name) =>
    createTimeZoneOption(name, date),
  );
};
