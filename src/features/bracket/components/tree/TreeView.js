import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Fill, SegmentedControl, Stack, useIsLargeText } from '../../../../components';
import { spacing } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import {
  findCurrentRound,
  findRoundOfMatch,
  listBranches,
  listRounds,
  listWinnerSourceIds,
} from '../../rounds';
import FocusList from '../FocusList';
import RoundTabs from '../RoundTabs';
import Branch from './Branch';

const SWIPE_DISTANCE = 48;
const MAX_SPACIOUS_MATCH_COUNT = 4;

/** The current round, except that the final is displayed beside the semi-finals. */
const findOpeningRound = (rounds, showsNextRound) => {
  const round = findCurrentRound(rounds);
  const isLastRound = round.label.endsWith('reset') || round.label === 'final';
  return isLastRound && showsNextRound ? (rounds.at(-2) ?? round) : round;
};

/**
 * Shows the selected round beside the next one. Each list row is a branch, so only the matches
 * near the viewport are mounted. A horizontal swipe follows the tree to the adjacent round.
 */
const TreeView = ({ focusedMatchId, onRefresh }) => {
  const { t } = useTranslation();
  const { bracket } = useBracket();
  // With large text, two columns would leave no room for the names.
  const showsNextRound = !useIsLargeText();
  const listRef = useRef(null);
  const rounds = useMemo(() => listRounds(bracket.matches), [bracket.matches]);
  const [selection, setSelection] = useState(() => ({
    roundKey: (focusedMatchId
      ? findRoundOfMatch(rounds, focusedMatchId)
      : findOpeningRound(rounds, showsNextRound)
    ).key,
    matchId: focusedMatchId,
  }));
  const round = rounds.find(({ key }) => key === selection.roundKey) ?? rounds.at(-1);
  const branches = useMemo(() => listBranches(round, bracket.matches), [round, bracket.matches]);
  const gap = round.matches.length <= MAX_SPACIOUS_MATCH_COUNT ? spacing.xxxl : spacing.sm;
  const sections = [...new Set(rounds.map(({ section }) => section))];
  const listSectionRounds = (section) =>
    rounds.filter((candidate) => candidate.section === section);
  const sectionRounds = listSectionRounds(round.section);

  const selectRound = ({ key }, matchId) => setSelection({ roundKey: key, matchId });

  const handleSwipe = ({ translationX }) => {
    const { matches, nextMatch } = branches[listRef.current.getFirstVisibleIndex()] ?? branches[0];
    const matchId = translationX < 0 ? nextMatch?.id : listWinnerSourceIds(matches[0])[0];
    if (matchId && Math.abs(translationX) > SWIPE_DISTANCE) {
      selectRound(findRoundOfMatch(rounds, matchId), matchId);
    }
  };

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-spacing.xl, spacing.xl],
    failOffsetY: [-spacing.md, spacing.md],
    // Leaves the left edge to the system's back gesture.
    hitSlop: { left: -spacing.xxxl },
    onDeactivate: handleSwipe,
  });

  return (
    <>
      <Stack gap="xs" style={styles.tabs}>
        {sections.length > 1 && (
          <SegmentedControl
            options={sections.map((section) => ({
              value: section,
              label: t(`bracket.sections.${section}`),
            }))}
            value={round.section}
            onChange={(section) => selectRound(findCurrentRound(listSectionRounds(section)))}
          />
        )}
        {sectionRounds.length > 1 && (
          <RoundTabs isTree rounds={sectionRounds} selectedRound={round} onSelect={selectRound} />
        )}
      </Stack>
      <GestureDetector gesture={swipeGesture}>
        <Fill collapsable={false}>
          <FocusList
            key={round.key}
            ref={listRef}
            gutter={0}
            data={branches}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => (
              <Branch
                branch={item}
                focusedMatchId={focusedMatchId}
                gap={gap}
                showsNextRound={showsNextRound}
              />
            )}
            focusIndex={branches.findIndex(({ matches }) =>
              matches.some(({ id }) => id === selection.matchId),
            )}
            onRefresh={onRefresh}
          />
        </Fill>
      </GestureDetector>
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});

export default TreeView;
