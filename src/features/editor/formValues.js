import { completeUrl } from '../events/urls';
import { createSchedule, repeatSchedule } from './schedule';

const DEFAULT_VALUES = {
  title: '',
  gameTitle: '',
  customGame: false,
  description: '',
  rules: '',
  startAt: null,
  endAt: null,
  checkInOpensAt: null,
  timeZone: null,
  isOnsite: false,
  venue: '',
  recurrence: 'none',
  format: 'single_elim',
  maxParticipants: 16,
  teamSize: 1,
  conditions: { ranks: [], minRank: null, region: null, platform: null },
  autoApprove: false,
  bestOf: null,
  finalBestOf: null,
  allowsPlayerReports: false,
  rewards: [],
  visibility: 'public',
  password: '',
  hasPublicResults: false,
  streamUrls: [],
  chatServerUrl: '',
};

const EDITION_NUMBER_PATTERN = /(#|＃|第|vol\.? ?|week |round )(\d+)/i;

/** Returns the form's fields of `source`, an event or a template's snapshot. */
export const createValuesFromEvent = (source) => ({
  ...Object.fromEntries(
    Object.entries(DEFAULT_VALUES).map(([name, value]) => [name, source[name] ?? value]),
  ),
  conditions: { ...DEFAULT_VALUES.conditions, ...source.conditions },
  maxParticipants:
    source.maxParticipants === null
      ? null
      : (source.maxParticipants ?? DEFAULT_VALUES.maxParticipants),
});

export const createNewValues = (timeZone) => ({
  ...DEFAULT_VALUES,
  timeZone,
  ...createSchedule(timeZone),
});

export const createValuesFromTemplate = (template, deviceTimeZone) => {
  const timeZone = template.snapshot.timeZone ?? deviceTimeZone;
  return {
    ...createValuesFromEvent(template.snapshot),
    timeZone,
    ...createSchedule(timeZone, template),
  };
};

/** "Friday Fights #42" becomes "Friday Fights #43". */
const incrementEdition = (title) =>
  title.replace(
    EDITION_NUMBER_PATTERN,
    (match, prefix, number) => `${prefix}${Number(number) + 1}`,
  );

/** The repeat does not recur, because it would duplicate the dates of the source's series. */
export const createRepeatValues = (event) => ({
  ...createValuesFromEvent(event),
  ...repeatSchedule(event),
  title: incrementEdition(event.title),
  recurrence: 'none',
});

/** Drops the values of fields that the chosen options hide. */
export const buildEventBody = (values) => ({
  ...values,
  ...(values.format === 'meetup' && {
    bestOf: null,
    finalBestOf: null,
    allowsPlayerReports: false,
  }),
  venue: values.isOnsite ? values.venue : '',
  password: values.visibility === 'invite' ? values.password : '',
  hasPublicResults:
    values.hasPublicResults && values.visibility === 'public' && values.format !== 'meetup',
  streamUrls: values.streamUrls.map(completeUrl),
  chatServerUrl: completeUrl(values.chatServerUrl),
});

export const pickChangedFields = (fields, originalFields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalFields[name]),
    ),
  );
