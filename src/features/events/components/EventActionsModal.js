import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { ActionSheet, useToast } from '../../../components';
import { useLazyGetEventQuery, usePublishEventMutation, useUpdateEventMutation } from '../api';
import { isEventActive } from '../eventRules';
import { getEventTitle } from '../labels';
import useShareEvent from '../useShareEvent';
import EventConfirmationModal, { CONFIRMED_ACTIONS } from './EventConfirmationModal';
import SaveTemplateModal from './SaveTemplateModal';

/** An organizer's actions on `event`, which may be a list item. Keep it mounted while hidden. */
const EventActionsModal = ({ event, isVisible, onClose, onPublished, onDeleted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { shareEvent, copyLink } = useShareEvent(event);
  const [openModal, setOpenModal] = useState(null);
  const [fetchEvent, { currentData: fetchedEvent }] = useLazyGetEventQuery();
  const [publishEvent] = useAction(usePublishEventMutation, {
    successMessage: t('events.actions.published'),
    handledCodes: ['invalid_input'],
  });
  const [updateEvent] = useAction(useUpdateEventMutation, {
    successMessage: t('events.actions.resultsHidden'),
  });
  const eventId = event.id;
  const isDraft = event.status === 'draft';
  const isActive = isEventActive(event);

  const closeModal = () => setOpenModal(null);
  const openEditor = (params) => navigation.navigate('EventEditor', params);

  const publishDraft = async () => {
    const { error } = await publishEvent({ eventId });
    if (!error) {
      onPublished?.();
    } else if (error.code === 'invalid_input') {
      openEditor({ eventId, fieldErrors: error.fields });
    }
  };

  const openTemplateModal = async () => {
    const { error } = await fetchEvent({ eventId });
    if (error) {
      showError(error);
    } else {
      setOpenModal('template');
    }
  };

  const hideResults = () =>
    updateEvent({ eventId, body: { version: event.version, hasPublicResults: false } });

  const createAction = (name, icon, onPress) => ({
    label: t(`events.actions.${name}`),
    icon,
    onPress,
  });

  const createConfirmedAction = (name) => ({
    label: t(`events.confirmations.${name}.action`),
    icon: CONFIRMED_ACTIONS[name].icon,
    isDestructive: CONFIRMED_ACTIONS[name].isDestructive,
    onPress: () => setOpenModal(name),
  });

  const actions = [
    isDraft && createAction('publish', 'rocket-launch-outline', publishDraft),
    (isDraft || isActive) && createAction('edit', 'pencil-outline', () => openEditor({ eventId })),
    !isDraft && createAction('runAgain', 'replay', () => openEditor({ sourceEventId: eventId })),
    !isDraft && createAction('share', 'share-variant-outline', () => shareEvent()),
    !isDraft && createAction('copyLink', 'link-variant', copyLink),
    createAction('saveTemplate', 'content-copy', openTemplateModal),
    createAction('organizers', 'account-multiple-plus-outline', () =>
      navigation.navigate('Organizers', { eventId }),
    ),
    event.hasPublicResults && createAction('hideResults', 'eye-off-outline', hideResults),
    !isDraft && event.recurrence !== 'none' && createConfirmedAction('stopSeries'),
    isActive && createConfirmedAction('complete'),
    isActive && createConfirmedAction('cancel'),
    event.role === 'owner' && createConfirmedAction('delete'),
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={getEventTitle(event)}
        actions={actions}
      />
      <SaveTemplateModal
        eventFields={fetchedEvent}
        isVisible={openModal === 'template'}
        onClose={closeModal}
      />
      {Object.keys(CONFIRMED_ACTIONS).map((actionName) => (
        <EventConfirmationModal
          key={actionName}
          actionName={actionName}
          event={event}
          isVisible={openModal === actionName}
          onClose={closeModal}
          onDone={actionName === 'delete' ? onDeleted : undefined}
        />
      ))}
    </>
  );
};

export default EventActionsModal;
