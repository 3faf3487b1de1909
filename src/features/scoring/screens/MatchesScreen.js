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
import NoMatchesState from '../components/NoMatchesState';
import ScoreQueueBanner from '../components/ScoreQueueBanner';
import { filterRowsByName, MATCH_STATE_FILTERS } from '../matchStates';
import { isPlayable } from '../results';
import useEventMatches from '../useEventMatches';

const MatchesScreen = ({ navigation, route }) => {
  const { eventId, state: initialState } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const event = useGetEventQuery({ eventId }).currentData;
  const { query, brackets, rows, hasMissingGroups } = useEventMatches(eventId);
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

  const currentGroupId = rows.find(({ match }) => isPlayable(match))?.group.id;

  const openBracket = (groupId = currentGroupId) =>
    navigation.navigate('Bracket', { eventId, groupId }, { pop: true });

  const refreshBrackets = () => {
    dispatch(invalidateBrackets(eventId));
    return query.refetch();
  };

  const emptyState = searchText.trim() ? (
    <EmptyState
      icon="magnify"
      title={t('scoring.list.noneFound')}
      actionLabel={t('scoring.list.showAll')}
      onAction={() => setSearchText('')}
    />
  ) : (
    <NoMatchesState event={event} brackets={brackets} state={state} onOpenBracket={openBracket} />
  );

  return (
    <Screen
      title={t('scoring.list.title')}
      subtitle={event?.title}
      bannerComponent={ScoreQueueBanner}
      actions={
        <IconButton
          icon="tournament"
          label={t('scoring.list.openBracket')}
          onPress={() => openBracket()}
        />
      }
      toolbar={
        <>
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
        empty={emptyState}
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
