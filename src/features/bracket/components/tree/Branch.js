import { StyleSheet, View } from 'react-native';

import { Fill } from '../../../../components';
import { spacing } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import {
  getWinnerEntryId,
  hasCompetitor,
  isUnneededReset,
  listWinnerSourceIds,
} from '../../rounds';
import useMatchMetrics from '../../useMatchMetrics';
import BracketMatch from '../BracketMatch';
import { Connector, CONNECTOR_WIDTH, EdgeConnector } from './Connector';
import WinnerCell from './WinnerCell';

/**
 * One row of the tree: one or two matches, connected to the match that their winners play.
 * Without `showsNextRound`, the connectors lead off screen.
 */
const Branch = ({ branch: { matches, nextMatch }, focusedMatchId, gap, showsNextRound }) => {
  const { ownEntryId } = useBracket();
  const { matchHeight, cardCenter } = useMatchMetrics();
  const slotHeight = matchHeight + gap;
  const isLast = !nextMatch || isUnneededReset(nextMatch);
  const nextTop = ((matches.length - 1) * slotHeight) / 2;
  const getCenter = (index) => index * slotHeight + cardCenter;
  const isOwnWin = (match) => getWinnerEntryId(match) === ownEntryId;

  const renderMatch = (match) => (
    <BracketMatch match={match} isFocused={match.id === focusedMatchId} />
  );

  // Children are keyed by index so that the list can recycle them.
  return (
    <View style={[styles.branch, !showsNextRound && styles.singleColumn]}>
      {matches.map(
        (match, index) =>
          listWinnerSourceIds(match).length > 0 && (
            <EdgeConnector
              key={index}
              edge="left"
              top={getCenter(index)}
              isHighlighted={hasCompetitor(match, ownEntryId)}
            />
          ),
      )}
      <Fill>
        {matches.map((match, index) => (
          <View key={index} style={{ height: slotHeight }}>
            {renderMatch(match)}
          </View>
        ))}
      </Fill>
      <View style={styles.connectors}>
        {matches.map((match, index) => (
          <Connector
            key={index}
            startY={getCenter(index)}
            endY={nextTop + cardCenter}
            isHighlighted={isOwnWin(match)}
          />
        ))}
      </View>
      {showsNextRound && (
        <Fill style={{ paddingTop: nextTop }}>
          {isLast ? <WinnerCell match={matches[0]} /> : renderMatch(nextMatch)}
        </Fill>
      )}
      {showsNextRound && !isLast && (
        <EdgeConnector
          edge="right"
          top={nextTop + cardCenter}
          isHighlighted={isOwnWin(nextMatch)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  singleColumn: { paddingRight: 0 },
  connectors: { width: CONNECTOR_WIDTH },
});

export default Branch;
