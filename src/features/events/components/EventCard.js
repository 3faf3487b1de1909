import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Fill,
  ProgressBar,
  Row,
  Text,
  Touchable,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getEventBadge, getEventTitle } from '../labels';
import EventCover from './EventCover';
import EventStatusBadge from './EventStatusBadge';

const COVER_SIZE = 84;
const COMPACT_COVER_SIZE = 64;

/** `trailing` is outside the pressable area, so it can be a button. */
const EventCard = ({ event, onPress, trailing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowScreen() || Boolean(trailing);
  const title = getEventTitle(event);
  const date = event.startAt ? formatDateTime(event.startAt) : t('events.card.noDate');
  const details = joinDetails([event.gameTitle, t(`events.formats.${event.format}`)]);
  const hasCapacity = event.status !== 'draft' && Boolean(event.maxParticipants);
  const capacity =
    hasCapacity &&
    t('events.capacity', { approved: event.approvedCount, max: event.maxParticipants });
  const openDetail = () => navigation.navigate('EventDetail', { eventId: event.id });

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        label={joinDetails([title, details, date, capacity, getEventBadge(event)?.label])}
        onPress={onPress ?? openDetail}
        style={[styles.content, Boolean(trailing) && styles.contentBeforeTrailing]}
      >
        {!isLargeText && (
          <EventCover event={event} size={isCompact ? COMPACT_COVER_SIZE : COVER_SIZE} />
        )}
        <Fill style={styles.texts}>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="captionStrong" color="brandText">
              {date}
            </Text>
            <EventStatusBadge event={event} />
          </Row>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? undefined : 1}>
            {details}
          </Text>
          {hasCapacity && (
            <Row aria-hidden style={styles.capacity}>
              <Fill>
                <ProgressBar
                  value={event.approvedCount}
                  max={event.maxParticipants}
                  label={capacity}
                />
              </Fill>
              <Text variant="caption" color="textSecondary">
                <Text variant="captionStrong">{event.approvedCount}</Text>
                {`/${event.maxParticipants}`}
              </Text>
            </Row>
          )}
        </Fill>
      </Touchable>
      {trailing}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  contentBeforeTrailing: { paddingRight: 0 },
  texts: { justifyContent: 'center', gap: spacing.xxs },
  capacity: { marginTop: spacing.xs },
});

export default memo(EventCard);
