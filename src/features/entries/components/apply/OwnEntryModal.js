import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { ActionSheet, ConfirmDialog } from '../../../../components';
import { isEventActive, isEventOrganizer, isTeamEvent } from '../../../events/eventRules';
import useRoomAction from '../../../messages/useRoomAction';
import { useUpdateEntryMutation } from '../../api';

/** The actions on the current user's open entry. */
const OwnEntryModal = ({ event, isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateEntry, { isLoading }] = useAction(useUpdateEntryMutation, {
    successMessage: t('entries.withdrawal.done'),
  });
  const { id: eventId, myEntry: entry } = event;
  const roomAction = useRoomAction(event);
  const isCompeting = event.isGenerated && entry.status === 'approved';

  const withdrawEntry = async () => {
    await updateEntry({ entryId: entry.id, body: { status: 'withdrawn' } });
    setIsConfirming(false);
  };

  const actions = [
    isTeamEvent(event) && {
      label: t('teams.mine'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('Teams', { eventId }),
    },
    roomAction,
    !isEventOrganizer(event) && {
      label: t('entries.own.messageOrganizer'),
      icon: 'message-text-outline',
      onPress: () => navigation.navigate('Thread', { eventId, userId: event.owner.id }),
    },
    isEventActive(event) && {
      label: t('entries.withdrawal.action'),
      icon: 'exit-to-app',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('entries.own.title')}
        subtitle={event.title}
        actions={actions}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="exit-to-app"
        title={t('entries.withdrawal.title')}
        message={t(isCompeting ? 'entries.withdrawal.competing' : 'entries.withdrawal.message')}
        confirmLabel={t('entries.withdrawal.action')}
        isDestructive
        isLoading={isLoading}
        onConfirm={withdrawEntry}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default OwnEntryModal;
