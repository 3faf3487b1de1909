import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Fill, IconButton, Row, Stack, Text } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { capitalizeText } from '../../../utils/text';
import { DAY_FORMAT, summarizeMonth } from '../schedule';
import CalendarDay from './CalendarDay';

// The library reads its theme only once, so the colors are left to CalendarDay.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: spacing.xxs };

const MIN_WIDTH_WITH_GUTTER = 7 * sizes.touchTarget + 2 * spacing.gutter;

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
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTER;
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
            {capitalizeText(moment(firstDay).format(t('calendar.monthPattern')))}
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
        style={isNarrow ? styles.narrowCalendar : styles.calendar}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  // The grid extends into the gutter, so that a day stays a full touch target.
  narrowCalendar: { marginHorizontal: -spacing.gutter },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});

export default MonthView;
