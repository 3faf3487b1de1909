/** Splits the stations that `matches` have used into `busyStations` and `freeStations`. */
export const listStations = (matches) => {
  const busyStations = matches
    .filter(({ status, station }) => status === 'live' && station)
    .map(({ station }) => station);
  const freeStations = [...new Set(matches.map(({ station }) => station))]
    .filter((station) => station && !busyStations.includes(station))
    .sort((first, second) => first.length - second.length || first.localeCompare(second));
  return { busyStations, freeStations };
};
