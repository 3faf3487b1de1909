import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Avatar, ConfirmDialog, ListSection, ListRow, OptionSheet } from '../../../components';
import { useAllEntries } from '../../entries/api';
import { useAddOrganizerMutation, useCreateOrganizerInvitationMutation } from '../api';
import InviteOrganizerModal from './InviteOrganizerModal';

const AddOrganizerActions = ({ event }) => {
  const { t } = useTranslation();
  const eventId = event.id;
  const [openModal, setOpenModal] = useState(null);
  const [selectedEntry, setSelectedEntry] = useState(null);
  const entries = useAllEntries(eventId);
  const [createInvitation, invitationState] = useAction(useCreateOrganizerInvitationMutation);
  const [addOrganizer, { isLoading: isAdding }] = useAction(useAddOrganizerMutation, {
    successMessage: t('events.organizers.added'),
  });
  const candidates = entries.items.filter(
    ({ userId, status, isDeleted }) =>
      userId && status === 'approved' && !isDeleted && !event.organizerIds.includes(userId),
  );

  const closeModal = () => setOpenModal(null);

  const showInvitation = async () => {
    const { error } = await createInvitation({ eventId });
    setOpenModal(error ? null : 'invitation');
  };

  const selectCandidate = (userId) => {
    setSelectedEntry(candidates.find((entry) => entry.userId === userId));
    setOpenModal('confirmation');
  };

  const confirmCandidate = async () => {
    await addOrganizer({ eventId, body: { userId: selectedEntry.userId } });
    closeModal();
  };

  return (
    <>
      <ListSection title={t('events.organizers.add')}>
        <ListRow
          icon="key-outline"
          title={t('events.organizers.invite')}
          subtitle={t('events.organizers.inviteHint')}
          disabled={invitationState.isLoading}
          onPress={showInvitation}
        />
        {candidates.length > 0 && (
          <ListRow
            icon="account-plus-outline"
            title={t('events.organizers.pick')}
            subtitle={t('events.organizers.pickHint')}
            onPress={() => setOpenModal('candidates')}
          />
        )}
      </ListSection>
      {invitationState.data && (
        <InviteOrganizerModal
          event={event}
          invitation={invitationState.data}
          isVisible={openModal === 'invitation'}
          onClose={closeModal}
        />
      )}
      <OptionSheet
        isSearchable
        isVisible={openModal === 'candidates'}
        onClose={closeModal}
        title={t('events.organizers.pick')}
        options={candidates.map(({ userId, displayName, avatarUrl }) => ({
          value: userId,
          label: displayName,
          leading: <Avatar name={displayName} avatarUrl={avatarUrl} />,
        }))}
        onChange={selectCandidate}
      />
      <ConfirmDialog
        isVisible={openModal === 'confirmation'}
        icon="account-plus-outline"
        title={t('events.organizers.addTitle', { name: selectedEntry?.displayName })}
        message={t('events.organizers.rights')}
        confirmLabel={t('common.actions.add')}
        isLoading={isAdding}
        onConfirm={confirmCandidate}
        onClose={closeModal}
      />
    </>
  );
};

export default AddOrganizerActions;
