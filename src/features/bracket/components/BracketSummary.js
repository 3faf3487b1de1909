import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { QueryState, SkeletonList, Stack } from '../../../components';
import useEventRole from '../../events/useEventRole';
import TableSummary from '../../groups/components/TableSummary';
import { BracketProvider } from '../BracketContext';
import { findChampion } from '../placings';
import useSelectedBracket from '../useSelectedBracket';
import BracketPreview from './BracketPreview';
import GroupTabs from './GroupTabs';
import NoBracketState from './NoBracketState';
import OpenBracketButton from './OpenBracketButton';
import ChampionBanner from './results/ChampionBanner';
import Podium from './results/Podium';

const CompetitionSummary = ({ event }) => {
  const navigation = useNavigation();
  const eventId = event.id;
  const { canManage } = useEventRole(event);
  const { query, bracket, groups, groupId, selectGroup, placings } = useSelectedBracket(eventId);

  const openBracket = useCallback(
    (matchId) => navigation.navigate('Bracket', { eventId, groupId, matchId }),
    [eventId, groupId, navigation],
  );

  const renderBracket = () =>
    bracket.groupId ? (
      <BracketProvider bracket={bracket} onSelectMatch={openBracket}>
        <OpenBracketButton
          variant="secondary"
          format={bracket.format}
          onPress={() => openBracket()}
        />
        <BracketPreview onOpen={() => openBracket()} />
      </BracketProvider>
    ) : (
      <NoBracketState event={event} canManage={canManage} isCompact />
    );

  return (
    <Stack gap="lg">
      {placings.length > 0 && (
        <ChampionBanner
          placings={placings}
          onPress={() => navigation.navigate('Results', { eventId })}
        />
      )}
      {findChampion(placings) && <Podium placings={placings} />}
      <GroupTabs groups={groups} groupId={groupId} onSelect={selectGroup} />
      <QueryState query={query} skeleton={<SkeletonList variant="block" height={80} />}>
        {renderBracket}
      </QueryState>
    </Stack>
  );
};

/** The Bracket tab of Event detail. */
const BracketSummary = ({ event }) =>
  event.format === 'meetup' ? <TableSummary event={event} /> : <CompetitionSummary event={event} />;

export default BracketSummary;
