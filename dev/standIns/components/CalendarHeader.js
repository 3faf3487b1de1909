import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fill, IconButton, Row, Text } from '../../../src/components';
import { capitalizeText } from '../../../src/utils/text';

/** Replaces react-native-calendars' header, which is in English and has no accessible name. */
const CalendarHeader = ({ month, addMonth }) => {
  const { t } = useTranslation();

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Fill>
          <Text variant="bodyStrong" align="center">
            {capitalizeText(
              moment(month.toString('yyyy-MM-dd')).format(t('calendar.monthPattern')),
            )}
          </Text>
        </Fill>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={null}>
        {moment.weekdaysShort(true).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ weekday: { flex: 1 } });

export default CalendarHeader;
