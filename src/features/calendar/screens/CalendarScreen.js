import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, SkeletonList } from '../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import ReminderBanner from '../../notifications/components/ReminderBanner';
import Agenda from '../components/Agenda';
import MonthView from '../components/MonthView';
import { DAY_FORMAT } from '../schedule';
import useCalendarEvents from '../useCalendarEvents';

const CalendarScreen = () => {
  const { t } = useTranslation();
  // Null follows today, so the screen is still right when the app resumes on a later day.
  const [chosenDay, setChosenDay] = useState(null);
  const today = moment().format(DAY_FORMAT);
  const selectedDay = chosenDay ?? today;
  const { events, query } = useCalendarEvents(selectedDay);
  // An empty grid would claim that the month has no events, and push the error off the screen.
  const hasFailed = query.isError && query.currentData === undefined;

  const todayButton = selectedDay !== today && (
    <Button
      variant="text"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      label={t('calendar.today')}
      onPress={() => setChosenDay(null)}
    />
  );

  return (
    <Screen
      isTab
      isScrollable
      title={t('common.tabs.calendar')}
      actions={todayButton}
      onRefresh={query.refetch}
    >
      <ReminderBanner />
      {!hasFailed && (
        <MonthView events={events} selectedDay={selectedDay} onSelectDay={setChosenDay} />
      )}
      <QueryState query={query} skeleton={<SkeletonList variant="card" count={2} />}>
        {() => <Agenda events={events} day={selectedDay} />}
      </QueryState>
    </Screen>
  );
};

export default CalendarScreen;
