import moment from 'moment';

export const EMPTY_FILTERS = {
  firstDate: null,
  lastDate: null,
  requiresRank: null,
  minRank: null,
  region: null,
  platform: null,
  isTeam: null,
};

const SATURDAY = 6;
const SUNDAY = 7;

/** Each function returns the first and last day of its range. */
const DATE_PRESETS = {
  today: () => [moment(), moment()],
  weekend: () => [moment().isoWeekday(SATURDAY), moment().isoWeekday(SUNDAY)],
  week: () => [moment(), moment().add(6, 'days')],
};

export const listDatePresets = () =>
  Object.entries(DATE_PRESETS).map(([name, getDays]) => {
    const [firstDate, lastDate] = getDays().map((day) => day.startOf('day').toISOString());
    return { name, range: { firstDate, lastDate } };
  });

export const countFilters = ({ firstDate, lastDate, requiresRank, region, platform, isTeam }) =>
  [firstDate ?? lastDate, requiresRank, region, platform, isTeam].filter((value) => value !== null)
    .length;

/** The date range covers whole days in the device's time zone, in either order. */
export const buildSearchArgs = (searchText, { firstDate, lastDate, ...conditions }) => {
  const isReversed = firstDate && lastDate && moment(lastDate).isBefore(firstDate);
  const [minDate, maxDate] = isReversed ? [lastDate, firstDate] : [firstDate, lastDate];
  const args = {
    searchText: searchText.trim() || null,
    minStartAt: minDate && moment(minDate).startOf('day').toISOString(),
    maxStartAt: maxDate && moment(maxDate).endOf('day').toISOString(),
    ...conditions,
  };
  return Object.fromEntries(Object.entries(args).filter(([, value]) => value !== null));
};
