import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { useToast } from '../../components';
import { useDecideEntriesMutation, useUpdateEntryMutation } from './api';
import { getEntrantName } from './labels';

const countByStatus = (entries, status) =>
  entries.filter((entry) => entry.status === status).length;

/** An organizer's status changes. Each reports its outcome, since an approval may waitlist. */
const useEntryDecisions = (eventId) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [updateEntry] = useAction(useUpdateEntryMutation);
  const [decideEntries, { isLoading: isDeciding }] = useAction(useDecideEntriesMutation);

  const showOutcome = useCallback(
    (name, status) =>
      showToast(t(`entries.decisions.${status}`, { name }), {
        tone: status === 'waitlisted' ? 'warning' : 'success',
      }),
    [showToast, t],
  );

  const changeStatus = useCallback(
    async (entry, status) => {
      const result = await updateEntry({ entryId: entry.id, body: { status } });
      if (result.data) {
        const teamName = status === 'approved' ? entry.teamName : null;
        showOutcome(teamName ?? getEntrantName(entry), result.data.status);
      }
      return result;
    },
    [updateEntry, showOutcome],
  );

  /** Decides `entry` together with its pending teammates. */
  const decideUnit = async (entry, status) => {
    const { data } = await decideEntries({ eventId, body: { status, entryIds: [entry.id] } });
    if (data?.items.length) {
      showOutcome(entry.teamName ?? getEntrantName(entry), data.items[0].status);
    }
  };

  /** Without `entryIds`, approves every pending entry. */
  const approveAll = async (entryIds) => {
    const { data } = await decideEntries({ eventId, body: { status: 'approved', entryIds } });
    if (!data) {
      return;
    }
    const approved = countByStatus(data.items, 'approved');
    const waitlisted = countByStatus(data.items, 'waitlisted');
    if (waitlisted > 0) {
      showToast(t('entries.decisions.someWaitlisted', { approved, waitlisted }), {
        tone: 'warning',
      });
    } else if (approved > 0) {
      showToast(t('entries.decisions.allApproved', { count: approved }));
    } else {
      showToast(t('entries.decisions.noneApproved'), { tone: 'warning' });
    }
  };

  return { changeStatus, decideUnit, approveAll, isDeciding };
};

export default useEntryDecisions;
