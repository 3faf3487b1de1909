import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fill, Icon, Row, Stack, Text } from '../../../components';
import { formatDate, formatTime } from '../../../utils/dates';

const TicketDetails = ({ event, checkInOpensAt }) => {
  const { t } = useTranslation();
  const schedule = {
    date: formatDate(event.startAt),
    checkIn: formatTime(checkInOpensAt),
    start: formatTime(event.startAt),
  };

  return (
    <Stack gap="lg">
      <Row wrap justify="space-between">
        {Object.entries(schedule).map(([name, value]) => (
          <View key={name} accessible>
            <Text variant="caption" color="textSecondary">
              {t(`checkIn.ticket.schedule.${name}`)}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </Row>
      {event.isOnsite && Boolean(event.venue) && (
        <Row gap="xs">
          <Icon name="map-marker-outline" size={16} color="textSecondary" />
          <Fill>
            <Text variant="bodySmall" color="textSecondary">
              {event.venue}
            </Text>
          </Fill>
        </Row>
      )}
    </Stack>
  );
};

export default TicketDetails;
