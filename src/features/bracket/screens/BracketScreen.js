import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FloatingButton, IconButton, Screen, ScrollBody } from '../../../components';
import { isTeamEvent } from '../../events/eventRules';
import useEventRole from '../../events/useEventRole';
import useLiveEvent from '../../events/useLiveEvent';
import ScoreQueueBanner from '../../scoring/components/ScoreQueueBanner';
import BracketBody from '../components/BracketBody';
import BracketMenu from '../components/BracketMenu';
import BracketSkeleton from '../components/BracketSkeleton';
import CompetitorSearch from '../components/CompetitorSearch';
import EventQueryState from '../components/EventQueryState';
import GroupTabs from '../components/GroupTabs';
import NoBracketState from '../components/NoBracketState';
import ChampionBanner from '../components/results/ChampionBanner';
import PairRoundButton from '../components/table/PairRoundButton';
import QualificationTie from '../components/table/QualificationTie';
import { findCurrentMatch, isTableFormat, isUnfinished } from '../rounds';
import useSelectedBracket from '../useSelectedBracket';
import useShareResults from '../useShareResults';

/** Returns the user's match to go to: in the displayed group, or else their next one in another. */
const findOwnMatch = (bracket, nextMatch, userId) => {
  const ownCompetitor = bracket?.competitors.find(({ userIds }) => userIds.includes(userId));
  const groupMatch = ownCompetitor && findCurrentMatch(bracket.matches, ownCompetitor.entryId);

  return groupMatch && isUnfinished(groupMatch) ? groupMatch : (nextMatch ?? groupMatch);
};

const BracketScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { eventId, matchId } = route.params;
  const eventQuery = useLiveEvent(eventId);
  const event = eventQuery.currentData;
  const { userId, isOrganizer, canManage } = useEventRole(event);
  const { query, bracket, groups, groupId, selectGroup, placings, nextMatch } = useSelectedBracket(
    eventId,
    route.params.groupId,
  );
  const shareResults = useShareResults(event, placings);
  const ownMatch = findOwnMatch(bracket, nextMatch, userId);
  const [focus, setFocus] = useState({ matchId, requestCount: 0 });
  const isTable = isTableFormat(bracket?.format ?? event?.format);
  const isGenerated = Boolean(event && bracket?.groupId);

  useEffect(() => {
    setFocus((current) =>
      current.matchId === matchId ? current : { matchId, requestCount: current.requestCount + 1 },
    );
  }, [matchId]);

  const requestFocus = (target) => setFocus({ ...target, requestCount: focus.requestCount + 1 });

  const focusOwnMatch = () => {
    selectGroup(ownMatch.groupId);
    requestFocus({ matchId: ownMatch.id });
  };

  const actions = isGenerated && (
    <>
      <CompetitorSearch
        competitors={bracket.competitors}
        hasTeams={isTeamEvent(event)}
        onSelect={(entryId) => requestFocus({ entryId })}
      />
      {isOrganizer ? (
        <BracketMenu event={event} bracket={bracket} canManage={canManage} onShare={shareResults} />
      ) : (
        <IconButton icon="share-variant" label={t('common.actions.share')} onPress={shareResults} />
      )}
    </>
  );

  const toolbar = (
    <>
      {placings.length > 0 && (
        <ChampionBanner
          placings={placings}
          onPress={() => navigation.navigate('Results', { eventId })}
        />
      )}
      <GroupTabs groups={groups} groupId={groupId} onSelect={selectGroup} />
      {bracket?.progress.qualificationTie && (
        <QualificationTie bracket={bracket} canManage={canManage} />
      )}
    </>
  );

  const renderBracket = () =>
    isGenerated ? (
      <BracketBody
        event={event}
        bracket={bracket}
        focus={focus}
        canManage={canManage}
        onRefresh={query.refetch}
      />
    ) : (
      <ScrollBody onRefresh={query.refetch}>
        <NoBracketState event={event} canManage={canManage} />
      </ScrollBody>
    );

  const hasOwnMatch = isGenerated && Boolean(ownMatch);
  const canPairRound = canManage && bracket?.progress.canPairNextRound;
  const ownMatchButtonProps = {
    icon: 'crosshairs-gps',
    label: t('bracket.myMatch'),
    onPress: focusOwnMatch,
  };

  // A floating button would cover a table's points and legend.
  const renderTableFooter = () =>
    canPairRound ? (
      <PairRoundButton bracket={bracket} />
    ) : (
      hasOwnMatch && <Button {...ownMatchButtonProps} />
    );

  return (
    <Screen
      title={t(isTable ? 'bracket.standings' : 'bracket.title')}
      subtitle={event?.title}
      actions={actions}
      bannerComponent={ScoreQueueBanner}
      toolbar={toolbar}
      footer={isTable && renderTableFooter()}
      floating={!isTable && hasOwnMatch && <FloatingButton isExtended {...ownMatchButtonProps} />}
    >
      <EventQueryState
        eventQuery={eventQuery}
        query={query}
        skeleton={<BracketSkeleton isTable={isTable} />}
      >
        {renderBracket}
      </EventQueryState>
    </Screen>
  );
};

export default BracketScreen;
