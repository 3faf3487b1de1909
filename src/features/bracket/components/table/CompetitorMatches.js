import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Fill, StatusBadge, Text, Touchable, useIsLargeText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { joinLabelParts } from '../../../../utils/text';
import { getOutcomeBadge } from '../../../scoring/badges';
import { getOppositeSide } from '../../../scoring/results';
import { useBracket } from '../../BracketContext';
import { getStateBadge, getMatchCaption, getScoreText } from '../../matchText';
import { getMatchLabel } from '../../names';
import { hasCompetitor, sortByNumber } from '../../rounds';

const getOutcome = ({ winner }, side) => {
  if (winner === 'draw') {
    return 'draw';
  }
  return winner === side ? 'win' : 'loss';
};

const MatchLine = ({ match, entryId }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { competitorsById, onSelectMatch } = useBracket();
  const isLargeText = useIsLargeText();
  const side = match.sideA === entryId ? 'A' : 'B';
  const getCompetitor = (matchSide) => competitorsById.get(match[`side${matchSide}`]);
  const opponent = getCompetitor(getOppositeSide(side));
  const opponentName = opponent ? getDisplayName(opponent, t) : t('scoring.bye');
  const outcome = match.status === 'done' && getOutcome(match, side);
  const badge = getStateBadge(match, t) ?? (outcome && getOutcomeBadge(outcome, t));
  const scoreText =
    outcome && opponent
      ? [side, getOppositeSide(side)]
          .map((each) => getScoreText(match, each, getCompetitor(each), t))
          .join('–')
      : getMatchCaption(match, t);
  const roundName = getMatchLabel(match, t);

  return (
    <Touchable
      role="button"
      label={joinLabelParts([roundName, opponentName, scoreText, badge?.label])}
      onPress={() => onSelectMatch(match.id)}
      style={[styles.line, isLargeText && styles.wrappedLine]}
    >
      <Text variant="caption" color="textSecondary">
        {roundName}
      </Text>
      <Fill style={isLargeText && styles.wideName}>
        <Text variant="bodySmall" numberOfLines={1}>
          {opponentName}
        </Text>
      </Fill>
      <Text variant={outcome ? 'label' : 'caption'} color={outcome ? 'text' : 'textSecondary'}>
        {scoreText}
      </Text>
      {Boolean(badge) && <StatusBadge {...badge} />}
    </Touchable>
  );
};

/** The expanded content of a table row. `onDrop` is given when the viewer may drop the competitor. */
const CompetitorMatches = ({ standing, onDrop }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bracket } = useBracket();
  const matches = sortByNumber(
    bracket.matches.filter((match) => hasCompetitor(match, standing.entryId)),
  );

  return (
    <View style={styles.panel}>
      <Text variant="caption" color="textSecondary" style={styles.record}>
        {t('bracket.record', standing)}
      </Text>
      {matches.map((match) => (
        <MatchLine key={match.id} match={match} entryId={standing.entryId} />
      ))}
      {onDrop && (
        <Button
          variant="danger"
          size="small"
          icon="exit-run"
          label={t('bracket.drop.action')}
          onPress={onDrop}
          style={styles.drop}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    panel: { paddingHorizontal: spacing.md, backgroundColor: colors.inset },
    record: { paddingVertical: spacing.sm },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      borderTopWidth: sizes.border,
      borderTopColor: colors.border,
    },
    wrappedLine: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.sm },
    wideName: { minWidth: '60%' },
    drop: { marginTop: spacing.xs, marginBottom: spacing.md },
  });

export default CompetitorMatches;
