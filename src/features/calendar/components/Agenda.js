import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader, Stack, Text } from '../../../components';
import { formatLongDate } from '../../../utils/dates';
import { listEventsAfterDay, listEventsOnDay, listOverlappingEvents } from '../schedule';
import AgendaCard from './AgendaCard';

const MAX_LATER_EVENT_COUNT = 5;

/** The events on `day`, then the first few after it. */
const Agenda = ({ events, day }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayEvents = listEventsOnDay(events, day);
  const laterEvents = listEventsAfterDay(events, day).slice(0, MAX_LATER_EVENT_COUNT);

  const renderEvent = (event) => (
    <AgendaCard
      key={event.id}
      event={event}
      day={day}
      overlappingEvents={listOverlappingEvents(event, events)}
    />
  );

  if (dayEvents.length === 0 && laterEvents.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="calendar-blank"
        title={t('calendar.empty.title')}
        message={t('calendar.empty.message')}
        actionLabel={t('calendar.empty.action')}
        actionIcon="magnify"
        onAction={() => navigation.navigate('Search')}
      />
    );
  }
  return (
    <Stack gap="xl">
      <Stack gap="sm">
        <SectionHeader title={formatLongDate(day)} />
        {dayEvents.map(renderEvent)}
        {dayEvents.length === 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {t('calendar.freeDay')}
          </Text>
        )}
      </Stack>
      {laterEvents.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('calendar.later')} />
          {laterEvents.map(renderEvent)}
        </Stack>
      )}
    </Stack>
  );
};

export default Agenda;
