import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SkeletonList } from '../../../components';
import MatchRow from '../../scoring/components/MatchRow';
import { roomMatchList } from '../api';

const getMatchKey = ({ match }) => match.id;

/** The matches of the room's group, or of its team, which any member's entry selects. */
const RoomMatches = ({ room: { thread, groupId, members } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = thread.event.id;
  const entryId = members[0]?.entryId;
  const query = roomMatchList.useList(groupId ? { eventId, groupId } : { eventId, entryId });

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
      empty={
        <EmptyState
          isCompact
          icon="tournament"
          title={t('messages.room.noMatchesTitle')}
          message={t('messages.room.noMatchesMessage')}
        />
      }
    />
  );
};

export default RoomMatches;
