import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Fill, Icon, Row, Stack, Text, useIsLargeText } from '../../../components';
import { useStyles } from '../../../theme';
import { formatDate, formatDateRange, formatTimeRange } from '../../../utils/dates';
import { capitalizeText, joinDetails } from '../../../utils/text';
import EventCover from '../../events/components/EventCover';
import EventStatusBadge from '../../events/components/EventStatusBadge';
import { describeOverlaps } from '../describeOverlaps';

const COVER_SIZE = 64;

/** Omits the date of a time on `day`. */
const describeSchedule = ({ start, end }, day) =>
  start.isSame(end, 'day')
    ? joinDetails([
        !start.isSame(day, 'day') && capitalizeText(formatDate(start)),
        formatTimeRange(start, end),
      ])
    : formatDateRange(start, end);

const AgendaCard = ({ event, day, overlappingEvents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const hasOverlap = overlappingEvents.length > 0;
  const location = event.isOnsite ? event.venue : t('calendar.online');

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={hasOverlap && styles.overlappingCard}
    >
      <Row gap="md" align="stretch" style={styles.body}>
        {!isLargeText && <EventCover event={event} size={COVER_SIZE} />}
        <Fill>
          <Stack gap="xxs">
            <Row justify="space-between" wrap gap="xs">
              <Text
                variant="captionStrong"
                color={hasOverlap ? 'error' : 'brandText'}
                style={styles.shrinking}
              >
                {describeSchedule(event.range, day)}
              </Text>
              {/* Without pendingCount, an organizer's badge also shows their own entry. */}
              <EventStatusBadge event={{ ...event, pendingCount: null }} />
            </Row>
            <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
              {event.title}
            </Text>
            <Text
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={isLargeText ? undefined : 1}
            >
              {joinDetails([event.gameTitle, location])}
            </Text>
          </Stack>
        </Fill>
      </Row>
      {hasOverlap && (
        <Row style={styles.overlap}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="captionStrong" color="error" style={styles.shrinking}>
            {describeOverlaps(overlappingEvents, t)}
          </Text>
        </Row>
      )}
    </Card>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    overlappingCard: { borderColor: colors.error },
    body: { padding: spacing.md },
    shrinking: { flexShrink: 1 },
    overlap: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.errorTint,
    },
  });

export default AgendaCard;
