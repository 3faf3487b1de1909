import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Fill, Text, Touchable } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { joinLabelParts } from '../../../../utils/text';
import { useBracket } from '../../BracketContext';
import { formatCompetitorName, NO_SCORE } from '../../matchText';
import useStandingColumns from './useStandingColumns';

const DIFFERENCE_STYLES = {
  '-1': { sign: '−', color: 'error' },
  0: { sign: '', color: 'textSecondary' },
  1: { sign: '+', color: 'success' },
};

const getCell = (standing, key) => {
  if (key === 'difference') {
    const difference = standing.scoreFor - standing.scoreAgainst;
    const { sign, color } = DIFFERENCE_STYLES[Math.sign(difference)];
    return { text: `${sign}${Math.abs(difference)}`, color, variant: 'bodySmall' };
  }
  return key === 'points'
    ? { text: standing.points, color: 'text', variant: 'subheading' }
    : { text: standing[key], color: 'textSecondary', variant: 'bodySmall' };
};

const getNote = ({ tieBreak, played }, competitor, isFinished, t) => {
  if (competitor.status !== 'active') {
    return t(`bracket.competitorStatuses.${competitor.status}`);
  }
  // Shared ranks are common in early rounds, so they are explained only at the end.
  const isExplained = tieBreak && played > 0 && (tieBreak !== 'shared' || isFinished);
  return isExplained ? t(`bracket.tieBreaks.${tieBreak}`) : null;
};

/** `children` is the row's expanded content. */
const StandingRow = ({ standing, isLast, onPress, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bracket, competitorsById, ownEntryId } = useBracket();
  const { columns, isCompact } = useStandingColumns();
  const competitor = competitorsById.get(standing.entryId);
  const isOwn = standing.entryId === ownEntryId;
  const name = formatCompetitorName(competitor, isOwn, t);
  const note = getNote(standing, competitor, bracket.progress.isFinished, t);
  const hasPlayedMatches = bracket.standings.some(({ played }) => played > 0);
  const isAdvancing = bracket.progress.isFinished
    ? standing.isQualified
    : standing.played > 0 &&
      competitor.status === 'active' &&
      standing.rank <= bracket.advanceCount;
  const description = t('bracket.standingDescription', {
    ...standing,
    name,
    count: standing.points,
  });

  return (
    <View style={[styles.container, isLast && styles.last]}>
      <Touchable
        role="button"
        label={joinLabelParts([description, note, isAdvancing && t('bracket.advancing')])}
        aria-expanded={Boolean(children)}
        onPress={onPress}
        style={[styles.row, isOwn && styles.own]}
      >
        {isAdvancing && <View style={styles.advancing} />}
        <View style={styles.cells}>
          <Text variant="caption" color="textSecondary" style={styles.rank}>
            {hasPlayedMatches ? standing.rank : NO_SCORE}
          </Text>
          {!isCompact && (
            <Avatar
              name={getDisplayName(competitor, t)}
              avatarUrl={competitor.avatarUrl}
              size={26}
              style={styles.avatar}
            />
          )}
          <Fill>
            <Text
              variant="label"
              color={competitor.status === 'active' ? 'text' : 'textSecondary'}
              numberOfLines={2}
            >
              {name}
            </Text>
          </Fill>
          {columns.map(({ key, width }) => {
            const { text, ...textProps } = getCell(standing, key);
            return (
              <Text
                key={key}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ width }}
                {...textProps}
              >
                {text}
              </Text>
            );
          })}
        </View>
        {Boolean(note) && (
          <Text
            variant="micro"
            color="textSecondary"
            style={[styles.note, isCompact && styles.compactNote]}
          >
            {note}
          </Text>
        )}
      </Touchable>
      {children}
    </View>
  );
};

const RANK_WIDTH = 22;

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      overflow: 'hidden',
      borderWidth: sizes.border,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
    row: {
      justifyContent: 'center',
      minHeight: sizes.input,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      paddingVertical: spacing.sm,
    },
    own: { backgroundColor: colors.brandTint },
    advancing: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 3,
      backgroundColor: colors.success,
    },
    cells: { flexDirection: 'row', alignItems: 'center' },
    rank: { minWidth: RANK_WIDTH, paddingRight: spacing.xs },
    avatar: { marginRight: spacing.sm },
    note: { marginLeft: RANK_WIDTH + 26 + spacing.sm },
    compactNote: { marginLeft: RANK_WIDTH },
  });

export default StandingRow;
