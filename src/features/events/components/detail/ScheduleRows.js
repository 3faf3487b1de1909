import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { formatDateRange, formatDateTime, formatTime } from '../../../../utils/dates';
import { formatTimeZone } from '../../labels';

const MAX_VENUE_TITLE_LENGTH = 28;

const describeCheckIn = ({ effectiveCheckInOpensAt: opensAt, startAt }, t) =>
  t('events.detail.checkInOpens', {
    time: moment(opensAt).isSame(startAt, 'day') ? formatTime(opensAt) : formatDateTime(opensAt),
  });

/** Times are in the device's zone, so an event in another zone also shows its own start. */
const describeZone = ({ startAt, timeZone }, t) =>
  moment.tz(startAt, timeZone).utcOffset() !== moment(startAt).utcOffset() &&
  t('events.detail.localStart', {
    time: formatDateTime(startAt, timeZone),
    zone: formatTimeZone(timeZone),
  });

/** A row's title has two lines at most, so a long name moves to the subtitle. */
const describeVenue = (venue, t) => {
  const [, name = venue, address] = /^([^,、]+)[,、]\s*(.+)$/.exec(venue) ?? [];
  return name.length > MAX_VENUE_TITLE_LENGTH
    ? { title: t('editor.fields.venue'), subtitle: venue }
    : { title: name, subtitle: address };
};

const ScheduleRows = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDates = Boolean(event.startAt && event.endAt);
  const isRecurring = Boolean(event.recurrence) && event.recurrence !== 'none';
  const notes = [
    event.effectiveCheckInOpensAt && describeCheckIn(event, t),
    isRecurring && t(`events.detail.recurrences.${event.recurrence}`),
    hasDates && describeZone(event, t),
  ];

  return (
    <View>
      <ListRow
        icon="calendar-clock"
        title={hasDates ? formatDateRange(event.startAt, event.endAt) : t('events.card.noDate')}
        subtitle={notes.filter(Boolean).join('\n')}
      />
      {Boolean(event.isOnsite && event.venue) && (
        <ListRow icon="map-marker-outline" {...describeVenue(event.venue, t)} />
      )}
      {event.nextOccurrence && (
        <ListRow
          icon="calendar-arrow-right"
          title={t('events.detail.nextDate')}
          subtitle={formatDateTime(event.nextOccurrence.startAt)}
          onPress={() => navigation.push('EventDetail', { eventId: event.nextOccurrence.id })}
        />
      )}
    </View>
  );
};

export default ScheduleRows;
