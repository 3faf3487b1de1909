import { getErrorMessage } from '../../api/errors';
import i18n from '../../i18n';
import { formatDateTime, formatTime } from '../../utils/dates';
import { describeStatus } from '../entries/labels';

const OUTCOME_STYLES = {
  checked_in: { tone: 'success', icon: 'check-bold' },
  already_checked_in: { tone: 'warning', icon: 'repeat' },
  check_in_too_early: { tone: 'warning', icon: 'clock-outline' },
  check_in_too_late: { tone: 'error', icon: 'clock-alert-outline' },
  not_approved: { tone: 'error', icon: 'account-cancel' },
  other_event_ticket: { tone: 'error', icon: 'calendar-remove' },
  unknown_ticket: { tone: 'error', icon: 'help' },
};

/** Turns the `{data}` or `{error}` of a check-in into `{tone, icon, title, detail, entry}`. */
const describeOutcome = ({ data, error }) => {
  const code = error ? error.code : 'checked_in';
  if (!(code in OUTCOME_STYLES)) {
    return {
      tone: 'error',
      icon: 'alert',
      title: i18n.t('checkIn.failed'),
      detail: getErrorMessage(error),
      canRetry: true,
    };
  }
  const entry = data ?? error.entry;
  const windowEdge = error?.opensAt ?? error?.closedAt;
  return {
    ...OUTCOME_STYLES[code],
    entry,
    canUndo: !error,
    title: i18n.t(`checkIn.outcomes.${code}.title`),
    detail: i18n.t(`checkIn.outcomes.${code}.detail`, {
      time: entry?.checkedInAt && formatTime(entry.checkedInAt),
      dateTime: windowEdge && formatDateTime(windowEdge),
      status: entry && describeStatus(entry).label,
    }),
  };
};

export default describeOutcome;
