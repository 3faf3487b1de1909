import moment from 'moment-timezone';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import CalendarHeader from './CalendarHeader';

const { DATE: DATE_FORMAT, TIME: TIME_FORMAT } = moment.HTML5_FMT;
const BRAND_COLOR = '#FFCC00';
const PALETTES = {
  light: { card: '#FFFFFF', inset: '#F5F7FA', text: '#111111', muted: '#5F6368' },
  dark: { card: '#111111', inset: '#1A1A1A', text: '#FFFFFF', muted: '#A0AAB5' },
};

const createCalendarTheme = (palette) => ({
  calendarBackground: palette.card,
  dayTextColor: palette.text,
  todayTextColor: palette.text,
  textDisabledColor: palette.muted,
  selectedDayBackgroundColor: BRAND_COLOR,
  selectedDayTextColor: '#000000',
  weekVerticalMargin: 3,
  textDayFontFamily: 'Outfit-Medium',
});

const DateTimePickerStandIn = ({
  mode,
  value,
  minimumDate,
  timeZone = moment.tz.guess(),
  colorScheme = 'light',
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const formatInZone = (instant, format) => instant && moment.tz(instant, timeZone).format(format);
  const [date, setDate] = useState(formatInZone(value, DATE_FORMAT));
  const [time, setTime] = useState(formatInZone(value, TIME_FORMAT));
  const palette = PALETTES[colorScheme];
  const styles = createStyles(palette);

  const renderInput = (label, type, text, setText) => (
    <input
      aria-label={label}
      type={type}
      value={text}
      onChange={(event) => event.target.value && setText(event.target.value)}
      style={{ ...styles.input, colorScheme }}
    />
  );
  const handleConfirm = () => onConfirm(moment.tz(`${date}T${time}`, timeZone).toDate());

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View testID="date-time-picker" style={styles.sheet}>
          <Text style={styles.title}>{title}</Text>
          <Calendar
            key={colorScheme}
            hideExtraDays
            firstDay={moment.localeData().firstDayOfWeek()}
            customHeader={CalendarHeader}
            initialDate={date}
            minDate={formatInZone(minimumDate, DATE_FORMAT)}
            markedDates={{ [date]: { selected: true } }}
            onDayPress={(day) => setDate(day.dateString)}
            theme={createCalendarTheme(palette)}
          />
          <View style={styles.row}>
            {renderInput('Date', 'date', date, setDate)}
            {mode === 'datetime' && renderInput('Time', 'time', time, setTime)}
          </View>
          <View style={styles.row}>
            <Pressable role="button" onPress={onCancel} style={styles.button}>
              <Text style={styles.label}>{cancelLabel}</Text>
            </Pressable>
            <Pressable
              role="button"
              onPress={handleConfirm}
              style={[styles.button, styles.confirmButton]}
            >
              <Text style={[styles.label, styles.confirmLabel]}>{confirmLabel}</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: 'flex-end',
      backgroundColor: 'rgba(0, 0, 0, 0.6)',
    },
    sheet: {
      gap: 12,
      padding: 16,
      paddingTop: 24,
      paddingBottom: 'calc(16px + env(safe-area-inset-bottom))',
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      backgroundColor: palette.card,
    },
    title: { color: palette.text, fontFamily: 'Outfit-Bold', fontSize: 20 },
    row: { flexDirection: 'row', gap: 8 },
    input: {
      flex: 1,
      minWidth: 0,
      padding: 14,
      borderWidth: 0,
      borderRadius: 12,
      backgroundColor: palette.inset,
      color: palette.text,
      fontFamily: 'Outfit-Medium',
      fontSize: 16,
    },
    button: {
      flex: 1,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      backgroundColor: palette.inset,
    },
    confirmButton: { flex: 2, backgroundColor: BRAND_COLOR },
    label: { color: palette.text, fontFamily: 'Outfit-Bold', fontSize: 16 },
    confirmLabel: { color: '#000000' },
  });

export default DateTimePickerStandIn;
