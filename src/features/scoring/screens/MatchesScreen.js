import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  Banner,
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SkeletonList,
} from '../../../components';
import useIsOnline from '../../../store/useIsOnline';
import { invalidateBrackets } from '../../bracket/api';
import { useGetEventQuery } from '../../events/api';
import EventBracketsSync from '../components/EventBracketsSync';
import MatchModal from '../components/MatchModal';
import MatchRow from '../components/MatchRow';
import ScoreQueueBanner from '../components/ScoreQueueBanner';
import { filterRowsByName, MATCH_STATE_FILTERS } from '../matchStates';
import useEventMatches from '../useEventMatches';

const EMPTY_ICONS = {
  ready: 'timer-sand',
  live: 'bullhorn-outline',
  disputed: 'handshake-outline',
  done: 'scoreboard-outline',
};

const MatchesScreen = ({ navigation, route }) => {
  const { eventId, state: initialState } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const event = useGetEventQuery({ eventId }).currentData;
  const { query, groups, rows, hasMissingGroups } = useEventMatches(eventId);
  const [state, setState] = useState(initialState in MATCH_STATE_FILTERS ? initialState : 'ready');
  const [searchText, setSearchText] = useState('');
  const [selectedMatchId, setSelectedMatchId] = useState(null);

  const foundRows = filterRowsByName(rows, searchText);
  const selectedRow = rows.find(({ id }) => id === selectedMatchId);
  const listRowsInState = (name) =>
    foundRows.filter(({ match }) => MATCH_STATE_FILTERS[name](match));
  const stateOptions = Object.keys(MATCH_STATE_FILTERS)
    .filter((name) => name !== 'disputed' || event?.allowsPlayerReports)
    .map((name) => ({
      value: name,
      label: t(`scoring.states.${name}`),
      count: query.currentData && listRowsInState(name).length,
    }));

  const openBracket = () => navigation.navigate('Bracket', { eventId }, { pop: true });

  const refreshBrackets = () => {
    dispatch(invalidateBrackets(eventId));
    return query.refetch();
  };

  const renderEmptyState = () => {
    if (searchText.trim()) {
      return <EmptyState icon="magnify" title={t('scoring.list.noneFound')} />;
    }
    const emptyKey = groups.length === 0 ? 'notGenerated' : state;
    return (
      <EmptyState
        icon={EMPTY_ICONS[emptyKey] ?? 'tournament'}
        title={t(`scoring.list.empty.${emptyKey}.title`)}
        message={t(`scoring.list.empty.${emptyKey}.message`)}
        actionLabel={t('scoring.list.openBracket')}
        onAction={openBracket}
      />
    );
  };

  return (
    <Screen
      title={t('scoring.list.title')}
      subtitle={event?.title}
      hasOfflineBanner={false}
      actions={
        <IconButton icon="tournament" label={t('scoring.list.openBracket')} onPress={openBracket} />
      }
      toolbar={
        <>
          <ScoreQueueBanner />
          {hasMissingGroups && !isOnline && <Banner message={t('scoring.list.missingGroups')} />}
          <SearchField
            value={searchText}
            placeholder={t('scoring.list.search')}
            onChangeText={setSearchText}
          />
          <ChipGroup
            isScrollable
            label={t('scoring.list.title')}
            options={stateOptions}
            value={state}
            onChange={setState}
          />
        </>
      }
    >
      <EventBracketsSync eventId={eventId} />
      <PagedList
        key={state}
        query={query}
        getItems={() => listRowsInState(state)}
        skeleton={<SkeletonList variant="block" height={128} count={4} />}
        empty={renderEmptyState()}
        onRefresh={refreshBrackets}
        renderItem={({ item: { match, group, competitorA, competitorB } }) => (
          <MatchRow {...{ match, group, competitorA, competitorB }} onPress={setSelectedMatchId} />
        )}
      />
      <MatchModal
        event={event}
        match={selectedRow?.match}
        competitors={selectedRow?.competitors}
        onClose={() => setSelectedMatchId(null)}
      />
    </Screen>
  );
};

export default MatchesScreen;
