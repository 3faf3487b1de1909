import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import MatchModal from '../../scoring/components/MatchModal';
import { BracketProvider } from '../BracketContext';
import { findCurrentMatch, isTableFormat } from '../rounds';
import TableView from './table/TableView';
import TreeView from './tree/TreeView';

/** `focus` is `{matchId?, entryId?, requestCount}`; each request remounts the view at its target. */
const BracketBody = ({ event, bracket, focus, canManage, onRefresh }) => {
  const { t } = useTranslation();
  const [selectedMatchId, setSelectedMatchId] = useState(null);
  const findMatch = (matchId) => bracket.matches.find(({ id }) => id === matchId) ?? null;
  const focusedMatch = findMatch(focus.matchId) ?? findCurrentMatch(bracket.matches, focus.entryId);
  const FormatView = isTableFormat(bracket.format) ? TableView : TreeView;

  if (bracket.matches.length === 0) {
    return <EmptyState icon="timer-sand" title={t('bracket.noMatches')} />;
  }
  return (
    <BracketProvider bracket={bracket} onSelectMatch={setSelectedMatchId}>
      <FormatView
        key={`${bracket.groupId}:${focus.requestCount}`}
        focusedMatchId={focusedMatch?.id}
        focusedEntryId={focus.entryId}
        canManage={canManage}
        onRefresh={onRefresh}
      />
      <MatchModal
        event={event}
        match={findMatch(selectedMatchId)}
        competitors={bracket.competitors}
        onClose={() => setSelectedMatchId(null)}
      />
    </BracketProvider>
  );
};

export default BracketBody;
