import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import { findCurrentRound, findRoundOfMatch, listRounds } from '../../rounds';
import BracketMatch from '../BracketMatch';
import FocusList from '../FocusList';
import RoundTabs from '../RoundTabs';

const RoundList = ({ focusedMatchId, onRefresh }) => {
  const { bracket } = useBracket();
  const rounds = useMemo(() => listRounds(bracket.matches), [bracket.matches]);
  const [roundKey, setRoundKey] = useState(
    () =>
      (focusedMatchId ? findRoundOfMatch(rounds, focusedMatchId) : findCurrentRound(rounds)).key,
  );
  const round = rounds.find(({ key }) => key === roundKey) ?? rounds.at(-1);

  const renderMatch = ({ item: match }) => (
    <View style={styles.match}>
      <BracketMatch match={match} isFocused={match.id === focusedMatchId} />
    </View>
  );

  return (
    <>
      <View style={styles.tabs}>
        <RoundTabs rounds={rounds} selectedRound={round} onSelect={({ key }) => setRoundKey(key)} />
      </View>
      <FocusList
        key={round.key}
        data={round.matches}
        keyExtractor={({ id }) => id}
        renderItem={renderMatch}
        focusIndex={round.matches.findIndex(({ id }) => id === focusedMatchId)}
        onRefresh={onRefresh}
      />
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter },
  match: { paddingBottom: spacing.sm },
});

export default RoundList;
