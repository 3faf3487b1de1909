import { useTranslation } from 'react-i18next';

import { AvatarStack, Card, Fill, ProgressBar, Row, Stack, Text } from '../../../../components';
import { entryList } from '../../../entries/api';
import { isEventActive, isEventFull } from '../../eventRules';

const AVATAR_COUNT = 4;

const describeAvailability = (event, t) => {
  if (event.isGenerated) {
    return t('events.detail.entriesClosed');
  }
  return isEventFull(event)
    ? t('events.card.full')
    : t('events.detail.spotsLeft', { count: event.maxParticipants - event.approvedCount });
};

const CapacityCard = ({ event, onPress }) => {
  const { t } = useTranslation();
  const { approvedCount, maxParticipants } = event;
  // The limit follows the count, so the avatars are fetched again until the stack is full.
  const limit = Math.min(approvedCount, AVATAR_COUNT);
  const { items: entrants } = entryList.useList(
    { eventId: event.id, status: 'approved', limit },
    { skip: limit === 0 },
  );
  const capacity = t('events.capacity', { approved: approvedCount, max: maxParticipants });

  return (
    <Card onPress={onPress}>
      <Stack>
        <Row gap="md">
          {entrants.length > 0 && <AvatarStack people={entrants} />}
          <Fill>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="label">{capacity}</Text>
              {isEventActive(event) && (
                <Text variant="captionStrong" color="brandText">
                  {describeAvailability(event, t)}
                </Text>
              )}
            </Row>
          </Fill>
        </Row>
        <ProgressBar value={approvedCount} max={maxParticipants} label={capacity} />
      </Stack>
    </Card>
  );
};

export default CapacityCard;
