import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { ConfirmDialog } from '../../../components';
import {
  useCancelEventMutation,
  useCompleteEventMutation,
  useDeleteEventMutation,
  useStopSeriesMutation,
} from '../api';
import { isEventActive } from '../eventRules';
import { getEventTitle } from '../labels';

export const CONFIRMED_ACTIONS = {
  stopSeries: { icon: 'repeat-off', useMutation: useStopSeriesMutation },
  complete: { icon: 'flag-checkered', useMutation: useCompleteEventMutation },
  cancel: {
    icon: 'calendar-remove-outline',
    useMutation: useCancelEventMutation,
    isDestructive: true,
  },
  delete: { icon: 'trash-can-outline', useMutation: useDeleteEventMutation, isDestructive: true },
};

/** Selects the message that states the consequences for `event`. */
const getMessageName = (actionName, event) => {
  if (actionName === 'stopSeries') {
    return 'default';
  }
  if (actionName === 'complete') {
    return event.isGenerated ? 'matches' : 'default';
  }
  if (actionName === 'delete' && !isEventActive(event)) {
    return event.status === 'draft' ? 'draft' : 'finished';
  }
  return event.recurrence === 'none' ? 'default' : 'series';
};

/** `actionName` selects the mutation hook, so it must not change while this is mounted. */
const EventConfirmationModal = ({ actionName, event, isVisible, onClose, onDone }) => {
  const { t } = useTranslation();
  const { icon, isDestructive, useMutation } = CONFIRMED_ACTIONS[actionName];
  const [runAction, { isLoading }] = useAction(useMutation, {
    successMessage: t(`events.confirmations.${actionName}.done`),
  });

  const handleConfirm = async () => {
    const { error } = await runAction({ eventId: event.id });
    if (!error) {
      onClose();
      onDone?.();
    }
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon={icon}
      title={t(`events.confirmations.${actionName}.title`)}
      message={t(
        `events.confirmations.${actionName}.messages.${getMessageName(actionName, event)}`,
        {
          title: getEventTitle(event),
        },
      )}
      confirmLabel={t(`events.confirmations.${actionName}.action`)}
      cancelLabel={t('events.confirmations.dismiss')}
      isDestructive={isDestructive}
      isLoading={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default EventConfirmationModal;
