import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { useDeleteGroupsMutation, useMoveGroupMemberMutation } from './api';

/**
 * Returns the actions that change the groups, and the props of the ConfirmDialog that precedes
 * removing them, or a move that would discard the generated bracket.
 */
const useGroupChanges = (eventId, groups, kind) => {
  const { t } = useTranslation();
  const [moveGroupMember] = useAction(useMoveGroupMemberMutation);
  const [deleteGroups] = useAction(useDeleteGroupsMutation);
  const [pendingChange, setPendingChange] = useState(null);

  const moveMember = (entryId, body) => {
    const applyChange = () => moveGroupMember({ eventId, entryId, body });
    if (groups.isGenerated) {
      setPendingChange({
        title: t('groups.discard.title'),
        confirmLabel: t('groups.discard.confirm'),
        applyChange,
      });
    } else {
      applyChange();
    }
  };

  const removeGroups = () =>
    setPendingChange({
      title: t(`groups.${kind}.removeTitle`),
      confirmLabel: t(`groups.${kind}.remove`),
      applyChange: () => deleteGroups({ eventId }),
    });

  const dialogProps = {
    isVisible: pendingChange !== null,
    isDestructive: true,
    icon: 'alert-outline',
    title: pendingChange?.title,
    message: t(groups?.isGenerated ? 'groups.discard.message' : 'groups.removeMessage'),
    confirmLabel: pendingChange?.confirmLabel,
    onClose: () => setPendingChange(null),
    onConfirm: () => {
      pendingChange.applyChange();
      setPendingChange(null);
    },
  };

  return { moveMember, removeGroups, dialogProps };
};

export default useGroupChanges;
