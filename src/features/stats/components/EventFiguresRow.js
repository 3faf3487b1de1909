import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Stack, Text } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatRate } from '../figures';

/** A meetup has no matches to complete, so its row displays the attendance rate. */
const EventFiguresRow = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rateName = event.format === 'meetup' ? 'attendanceRate' : 'completionRate';

  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails([
        formatShortDate(event.startAt),
        t('stats.analytics.entryCount', { count: event.approvedCount }),
      ])}
      onPress={() => navigation.navigate('Dashboard', { eventId: event.id })}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="subheading">{formatRate(event[rateName])}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`stats.analytics.rates.${rateName}`)}
          </Text>
        </Stack>
      }
    />
  );
};

export default EventFiguresRow;
