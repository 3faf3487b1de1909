import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import useCurrentUser from '../../../auth/useCurrentUser';
import useManualCheckIn from '../../../checkIn/useManualCheckIn';
import { isEventActive, isTeamEvent } from '../../../events/eventRules';
import AssignTeamModal from '../../../teams/components/AssignTeamModal';
import { hasAccount, isEntryOpen } from '../../entryRules';
import { describeStatus, getEntrantName, listEntrantRoles } from '../../labels';
import useEntryDecisions from '../../useEntryDecisions';
import DismissalModal from './DismissalModal';

/** An organizer's actions on `entry`. Keep it mounted while hidden. */
const ParticipantActionsModal = ({ event, entry, isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { changeStatus } = useEntryDecisions(event.id);
  const { checkInEntry, undoEntryCheckIn } = useManualCheckIn(event.id);
  const [openModal, setOpenModal] = useState(null);
  const { userId, status } = entry;
  const isOpen = isEntryOpen(entry);
  const isApproved = status === 'approved';
  const isOtherUser = hasAccount(entry) && userId !== currentUser.id;
  const canReopen = (status === 'rejected' || status === 'removed') && !entry.isDeleted;
  const hasUnit = !isTeamEvent(event) || Boolean(entry.teamId);

  const closeModal = () => setOpenModal(null);

  const createAction = (name, icon, onPress, isDestructive = false) => ({
    label: t(`entries.actions.${name}`),
    icon,
    onPress,
    isDestructive,
  });

  const statusActions = [
    hasUnit &&
      (status === 'pending' || canReopen) &&
      createAction('approve', 'check', () => changeStatus(entry, 'approved')),
    canReopen && createAction('reopen', 'undo', () => changeStatus(entry, 'pending')),
    isApproved && !entry.checkedIn && createAction('checkIn', 'qrcode', () => checkInEntry(entry)),
    entry.checkedIn && createAction('undoCheckIn', 'undo', () => undoEntryCheckIn(entry)),
    isOpen &&
      isTeamEvent(event) &&
      createAction('assignTeam', 'account-switch-outline', () => setOpenModal('team')),
  ];
  const contactActions = [
    hasAccount(entry) &&
      createAction('viewProfile', 'account-outline', () =>
        navigation.navigate('UserProfile', { userId }),
      ),
    isOtherUser &&
      isOpen &&
      createAction('message', 'message-text-outline', () =>
        navigation.navigate('Thread', { eventId: event.id, userId }),
      ),
  ];
  const dismissalAction =
    status === 'pending'
      ? createAction('reject', 'close', () => changeStatus(entry, 'rejected'), true)
      : createAction('remove', 'account-remove-outline', () => setOpenModal('remove'), true);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={getEntrantName(entry)}
        subtitle={joinDetails([
          describeStatus(entry).label,
          entry.teamName,
          ...listEntrantRoles(entry),
        ])}
        actions={[
          ...(isEventActive(event) ? statusActions : []),
          ...contactActions,
          isEventActive(event) && isOpen && dismissalAction,
          isOtherUser && createAction('block', 'cancel', () => setOpenModal('block'), true),
        ]}
      />
      {['remove', 'block'].map((kind) => (
        <DismissalModal
          key={kind}
          kind={kind}
          event={event}
          entry={entry}
          isVisible={openModal === kind}
          onClose={closeModal}
        />
      ))}
      {isTeamEvent(event) && (
        <AssignTeamModal
          event={event}
          entry={entry}
          isVisible={openModal === 'team'}
          onClose={closeModal}
        />
      )}
    </>
  );
};

export default ParticipantActionsModal;
