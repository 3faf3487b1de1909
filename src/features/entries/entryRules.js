import { includesSearchText } from '../../utils/searchText';
import { OPEN_ENTRY_STATUSES } from '../events/eventRules';

export const isEntryOpen = (entry) => OPEN_ENTRY_STATUSES.includes(entry.status);

export const hasAccount = (entry) => Boolean(entry.userId) && !entry.isDeleted;

export const ENTRY_FILTERS = {
  all: isEntryOpen,
  pending: (entry) => entry.status === 'pending',
  approved: (entry) => entry.status === 'approved',
  waitlisted: (entry) => entry.status === 'waitlisted',
  checkedIn: (entry) => entry.checkedIn,
  closed: (entry) => !isEntryOpen(entry),
};

export const searchEntries = (entries, searchText) =>
  entries.filter((entry) =>
    includesSearchText(`${entry.displayName} ${entry.teamName ?? ''}`, searchText),
  );

/** Blank lines stay, so that the line numbers in the server's errors match the input. */
export const splitLines = (text) => text.split(/\r\n|[\n\r\u2028\u2029]/);

export const countNames = (text) => splitLines(text).filter((line) => line.trim()).length;
