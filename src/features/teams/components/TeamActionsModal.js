import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { ActionSheet, ConfirmDialog } from '../../../components';
import { acceptsApplications, isEventOrganizer } from '../../events/eventRules';
import useRoomAction from '../../messages/useRoomAction';
import { useClearEntryTeamMutation } from '../api';
import RenameTeamModal from './RenameTeamModal';

/** The actions of a member or an organizer on `team`. Keep it mounted while hidden. */
const TeamActionsModal = ({ event, team, isVisible, onClose }) => {
  const { t } = useTranslation();
  const roomAction = useRoomAction(event);
  const [openModal, setOpenModal] = useState(null);
  const [clearEntryTeam, { isLoading }] = useAction(useClearEntryTeamMutation, {
    successMessage: t('teams.leave.done'),
  });
  const ownEntry = team.members.find((member) => member.id === event.myEntry?.id);

  const closeModal = () => setOpenModal(null);

  const leaveTeam = async () => {
    await clearEntryTeam({ entryId: ownEntry.id });
    closeModal();
  };

  const actions = [
    ownEntry && roomAction,
    (ownEntry?.isCaptain || isEventOrganizer(event)) && {
      label: t('teams.rename'),
      icon: 'pencil-outline',
      onPress: () => setOpenModal('rename'),
    },
    ownEntry &&
      acceptsApplications(event) && {
        label: t('teams.leave.action'),
        icon: 'exit-to-app',
        isDestructive: true,
        onPress: () => setOpenModal('leave'),
      },
  ];

  return (
    <>
      <ActionSheet isVisible={isVisible} onClose={onClose} title={team.name} actions={actions} />
      <RenameTeamModal team={team} isVisible={openModal === 'rename'} onClose={closeModal} />
      <ConfirmDialog
        isVisible={openModal === 'leave'}
        icon="exit-to-app"
        title={t('teams.leave.title', { teamName: team.name })}
        message={t('teams.leave.message')}
        confirmLabel={t('teams.leave.action')}
        isDestructive
        isLoading={isLoading}
        onConfirm={leaveTeam}
        onClose={closeModal}
      />
    </>
  );
};

export default TeamActionsModal;
