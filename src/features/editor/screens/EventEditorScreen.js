import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, getVisibleData, Screen, SkeletonList } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useGetEventQuery, useGetTemplateQuery } from '../../events/api';
import { isEventOrganizer, ORGANIZERS_ONLY_ERROR } from '../../events/eventRules';
import Wizard from '../components/Wizard';
import {
  createNewValues,
  createRepeatValues,
  createValuesFromEvent,
  createValuesFromTemplate,
} from '../formValues';
import { LAST_STEP_INDEX } from '../steps';
import { resolveTimeZone } from '../timeZones';

/** `source` is the event or template that the route's parameters name. */
const createWizardProps = ({ eventId, sourceEventId, templateId }, source, timeZone) => {
  if (eventId) {
    return { values: createValuesFromEvent(source), event: source };
  }
  if (sourceEventId) {
    return {
      values: createRepeatValues(source),
      origin: { sourceEventId },
      inheritsPassword: source.hasPassword,
      initialStepIndex: LAST_STEP_INDEX,
    };
  }
  return templateId
    ? { values: createValuesFromTemplate(source, timeZone), origin: { templateId } }
    : { values: createNewValues(timeZone) };
};

/** Starts the wizard once, from a fresh response when there is a connection. */
const WizardLoader = ({ params }) => {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { templateId, fieldErrors } = params;
  const eventId = params.eventId ?? params.sourceEventId;
  const eventQuery = useGetEventQuery({ eventId }, { skip: !eventId });
  const templateQuery = useGetTemplateQuery({ templateId }, { skip: !templateId });
  const [mountTime] = useState(Date.now);
  const [wizardProps, setWizardProps] = useState(null);

  if (wizardProps) {
    return <Wizard {...wizardProps} fieldErrors={fieldErrors} />;
  }

  const query = eventId ? eventQuery : templateQuery;
  const source = getVisibleData(query);
  const isSettled = !query.isFetching && (query.isError || query.fulfilledTimeStamp >= mountTime);
  const isForbidden = Boolean(eventId && source) && !isEventOrganizer(source);

  if (!(eventId || templateId) || (isSettled && source && !isForbidden)) {
    setWizardProps(createWizardProps(params, source, resolveTimeZone(locale.getTimeZone())));
    return null;
  }
  return (
    <Screen
      isScrollable
      leading="close"
      title={t(params.eventId ? 'events.actions.edit' : 'editor.newEvent')}
    >
      {isSettled ? (
        <ErrorState error={query.error ?? ORGANIZERS_ONLY_ERROR} onRetry={query.refetch} />
      ) : (
        <SkeletonList variant="field" />
      )}
    </Screen>
  );
};

const EventEditorScreen = ({ route: { params = {} } }) => (
  <WizardLoader key={params.eventId ?? params.sourceEventId ?? params.templateId} params={params} />
);

export default EventEditorScreen;
