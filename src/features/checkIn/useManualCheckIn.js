import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { useToast } from '../../components';
import { getEntrantName } from '../entries/labels';
import { useCheckInEntrantMutation, useUndoCheckInMutation } from './api';
import describeOutcome from './describeOutcome';

/** An organizer's check-in by name and its undo. Both report their outcome in a toast. */
const useManualCheckIn = (eventId) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [checkInEntrant] = useCheckInEntrantMutation();
  const [undoCheckIn] = useAction(useUndoCheckInMutation);

  const checkInEntry = useCallback(
    async (entry) => {
      const result = await checkInEntrant({ eventId, body: { entryId: entry.id } });
      const { tone, title, detail } = describeOutcome(result);
      const message = result.error
        ? `${title} · ${detail}`
        : t('checkIn.done', { name: getEntrantName(entry) });
      showToast(message, { tone });
    },
    [checkInEntrant, eventId, showToast, t],
  );

  const undoEntryCheckIn = useCallback(
    async (entry) => {
      const { error } = await undoCheckIn({ entryId: entry.id });
      if (!error) {
        showToast(t('checkIn.undone', { name: getEntrantName(entry) }));
      }
      return { error };
    },
    [undoCheckIn, showToast, t],
  );

  return { checkInEntry, undoEntryCheckIn };
};

export default useManualCheckIn;
