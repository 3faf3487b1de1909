import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SkeletonList } from '../../../components';
import { useSocketEvent } from '../../../services/socketHooks';
import MatchRow from '../../scoring/components/MatchRow';
import { roomMatchList } from '../api';

const getMatchKey = ({ match }) => match.id;

const NoMatches = () => {
  const { t } = useTranslation();

  return (
    <EmptyState
      isCompact
      icon="tournament"
      title={t('messages.room.noMatchesTitle')}
      message={t('messages.room.noMatchesMessage')}
    />
  );
};

const MatchSchedule = ({ eventId, groupId, entryId }) => {
  const navigation = useNavigation();
  const query = roomMatchList.useList({ eventId, groupId, entryId });

  const refetchOnChange = (update) => update.eventId === eventId && query.refetch();
  useSocketEvent('match:updated', refetchOnChange);
  useSocketEvent('bracket:reset', refetchOnChange);

  const renderMatch = ({ item: { match, groupKind, groupName, competitorA, competitorB } }) => (
    <MatchRow
      match={match}
      group={{ kind: groupKind, name: groupName }}
      competitorA={competitorA}
      competitorB={competitorB}
      onPress={() =>
        navigation.navigate('Bracket', { eventId, groupId: match.groupId, matchId: match.id })
      }
    />
  );

  return (
    <PagedList
      query={query}
      keyExtractor={getMatchKey}
      renderItem={renderMatch}
      skeleton={<SkeletonList variant="card" />}
      empty={<NoMatches />}
    />
  );
};

/** The matches of the room's group or team. A team has no `competitorEntryId` before generation. */
const RoomMatches = ({ room: { thread, groupId, competitorEntryId } }) =>
  groupId || competitorEntryId ? (
    <MatchSchedule
      eventId={thread.event.id}
      groupId={groupId ?? undefined}
      entryId={competitorEntryId ?? undefined}
    />
  ) : (
    <NoMatches />
  );

export default RoomMatches;
