import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Fill,
  Row,
  Stack,
  StatusBadge,
  Text,
  useIsLargeText,
} from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { getDisplayName } from '../../../utils/displayName';
import { joinDetails } from '../../../utils/text';
import { getMatchLabel } from '../../bracket/names';
import { getOutcomeBadge } from '../../scoring/badges';

const PlayedMatchCard = ({ match }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const opponentName = getDisplayName(match.opponent, t);
  const openEvent = () => navigation.navigate('EventDetail', { eventId: match.eventId });

  const result = (
    <>
      <Text variant={match.isForfeit ? 'label' : 'subheading'}>
        {match.isForfeit ? t('stats.history.forfeit') : `${match.score}–${match.opponentScore}`}
      </Text>
      <StatusBadge {...getOutcomeBadge(match.outcome, t)} />
    </>
  );

  return (
    <Card onPress={match.isEventDeleted ? undefined : openEvent}>
      <Row gap="md">
        <Avatar name={opponentName} avatarUrl={match.opponent.avatarUrl} />
        <Fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {t('stats.history.versus', { name: opponentName })}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {match.eventTitle}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatShortDate(match.finishedAt),
              getMatchLabel(match, t),
              match.placing && t('stats.history.placing', { placing: match.placing }),
            ])}
          </Text>
          {isLargeText && <Row wrap>{result}</Row>}
        </Fill>
        {!isLargeText && (
          <Stack gap="xs" align="flex-end">
            {result}
          </Stack>
        )}
      </Row>
    </Card>
  );
};

export default PlayedMatchCard;
