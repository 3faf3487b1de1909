import moment from 'moment-timezone';

import { formatTimeZone } from '../events/labels';

const FALLBACK_TIME_ZONE = 'UTC';

/** A device can report a name outside the IANA database, such as "GMT+09:00". */
export const resolveTimeZone = (name) => (moment.tz.zone(name) ? name : FALLBACK_TIME_ZONE);

/** Lists each country's zones, which leaves out the database's legacy aliases. */
export const listTimeZoneOptions = (selectedTimeZone) => {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...new Set([selectedTimeZone, FALLBACK_TIME_ZONE, ...countryZones.sort()])].map(
    (value) => ({
      value,
      label: value.includes('/') ? `${formatTimeZone(value)} (${value.split('/')[0]})` : value,
    }),
  );
};
