import { useState } from 'react';

import useAction from '../../api/useAction';
import useIdempotencyKey from '../../api/useIdempotencyKey';
import { useToast } from '../../components';
import {
  useCreateEventMutation,
  useLazyGetEventQuery,
  usePublishEventMutation,
  useUpdateEventMutation,
} from '../events/api';
import { buildEventBody, createValuesFromEvent, pickChangedFields } from './formValues';

const buildStoredBody = (event) => buildEventBody(createValuesFromEvent(event));

/**
 * Saves the values of `form`. `event` is the stored event, if any, and `origin` holds the
 * `templateId` or `sourceEventId` of a new one. Each function resolves to `{data}` or `{error}`.
 */
const useEventSaver = ({ form, event, origin }) => {
  const { showError } = useToast();
  const { idempotencyKey } = useIdempotencyKey();
  const [savedEvent, setSavedEvent] = useState(event);
  const [createEvent] = useAction(useCreateEventMutation, { form });
  const [updateEvent] = useAction(useUpdateEventMutation, {
    form,
    handledCodes: ['version_conflict'],
  });
  const [publishEvent] = useAction(usePublishEventMutation, { form });
  const [fetchEvent] = useLazyGetEventQuery();

  const sendValues = (version) => {
    const body = buildEventBody(form.getValues());
    if (!savedEvent) {
      return createEvent({ body: { ...body, ...origin, idempotencyKey } });
    }
    // Sending only the changes preserves what another organizer has changed in other fields.
    const changes = pickChangedFields(body, buildStoredBody(savedEvent));
    return updateEvent({ eventId: savedEvent.id, body: { ...changes, version } });
  };

  const loadEvent = (storedEvent) => {
    setSavedEvent(storedEvent);
    form.reset(createValuesFromEvent(storedEvent));
  };

  const fetchLatestEvent = async () => {
    const { data, error } = await fetchEvent({ eventId: savedEvent.id });
    if (error) {
      showError(error);
    }
    return error ? { error } : { data };
  };

  const saveEvent = async ({ shouldPublish, shouldOverwrite }) => {
    const base = shouldOverwrite ? await fetchLatestEvent() : { data: savedEvent };
    const result = base.error ? base : await sendValues(base.data?.version);
    if (result.error) {
      return result;
    }
    loadEvent(result.data);
    return shouldPublish ? publishEvent({ eventId: result.data.id }) : result;
  };

  const discardChanges = async () => {
    const { data } = await fetchLatestEvent();
    if (data) {
      loadEvent(data);
    }
  };

  return { savedEvent, saveEvent, discardChanges };
};

export default useEventSaver;
