import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import { sortStandings } from '../../rounds';
import FocusList from '../FocusList';
import CompetitorMatches from './CompetitorMatches';
import DropDialog from './DropDialog';
import StandingRow from './StandingRow';
import StandingsHeader from './StandingsHeader';

const StandingsList = ({ focusedEntryId, canManage, onRefresh }) => {
  const { t } = useTranslation();
  const { bracket, competitorsById } = useBracket();
  const [expandedEntryId, setExpandedEntryId] = useState(focusedEntryId);
  const [droppingEntryId, setDroppingEntryId] = useState(null);
  const standings = useMemo(
    () => sortStandings(bracket.standings, competitorsById),
    [bracket.standings, competitorsById],
  );
  const legend = [
    t('bracket.legend.points'),
    bracket.format === 'swiss' && t('bracket.legend.opponentPoints'),
    bracket.advanceCount > 0 && t('bracket.legend.advance', { count: bracket.advanceCount }),
  ];

  const renderRow = ({ item: standing, index }) => {
    const { entryId } = standing;
    const isExpanded = entryId === expandedEntryId;
    const canDrop =
      canManage &&
      bracket.format === 'swiss' &&
      !bracket.progress.isFinished &&
      competitorsById.get(entryId).status === 'active';

    return (
      <StandingRow
        standing={standing}
        isLast={index === standings.length - 1}
        onPress={() => setExpandedEntryId(isExpanded ? null : entryId)}
      >
        {isExpanded && (
          <CompetitorMatches
            standing={standing}
            onDrop={canDrop ? () => setDroppingEntryId(entryId) : undefined}
          />
        )}
      </StandingRow>
    );
  };

  return (
    <>
      <FocusList
        data={standings}
        keyExtractor={({ entryId }) => entryId}
        renderItem={renderRow}
        focusIndex={standings.findIndex(({ entryId }) => entryId === focusedEntryId)}
        focusPosition={0}
        onRefresh={onRefresh}
        ListHeaderComponent={StandingsHeader}
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" style={styles.legend}>
            {legend.filter(Boolean).join('\n')}
          </Text>
        }
      />
      <DropDialog
        eventId={bracket.eventId}
        competitor={competitorsById.get(droppingEntryId)}
        onClose={() => setDroppingEntryId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  legend: { padding: spacing.md },
});

export default StandingsList;
