import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Fill, IconButton, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { DAY_FORMAT, summarizeMonth } from '../schedule';
import CalendarDay from './CalendarDay';

// The library reads its theme only once, so the colours are left to CalendarDay.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: spacing.xxs };

const WeekdayHeader = () => (
  <View aria-hidden style={styles.weekdays}>
    {moment.weekdaysShort(true).map((name) => (
      <Text
        key={name}
        variant="captionStrong"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.weekday}
      >
        {name}
      </Text>
    ))}
  </View>
);

const MonthView = ({ events, selectedDay, onSelectDay }) => {
  const { t } = useTranslation();
  const firstDay = moment(selectedDay).startOf('month').format(DAY_FORMAT);
  const summaries = useMemo(() => summarizeMonth(events, firstDay), [events, firstDay]);
  const markedDates = {
    ...summaries,
    [selectedDay]: { ...summaries[selectedDay], isSelected: true },
  };

  const changeMonth = (monthOffset) => {
    const month = moment(firstDay).add(monthOffset, 'months');
    onSelectDay((month.isSame(moment(), 'month') ? moment() : month).format(DAY_FORMAT));
  };

  return (
    <Stack>
      <Row>
        <Fill>
          <Text role="heading" aria-live="polite" variant="heading">
            {moment(firstDay).format(t('calendar.monthPattern'))}
          </Text>
        </Fill>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <Calendar
        // Changing the month through a prop would make the library announce it in English.
        key={firstDay}
        current={firstDay}
        firstDay={moment.localeData().firstDayOfWeek()}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        onDayPress={(date) => onSelectDay(date.dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  // The grid extends into the gutter, so that a day is 44 dp wide on a 320 dp screen.
  calendar: { marginHorizontal: -spacing.gutter },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});

export default MonthView;
