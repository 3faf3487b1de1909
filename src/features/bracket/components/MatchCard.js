import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, StatusBadge, Text, useIsNarrowScreen } from '../../../components';
import { useStyles } from '../../../theme';
import { joinDetails, joinLabelParts } from '../../../utils/text';
import { getOppositeSide } from '../../scoring/results';
import {
  getStateBadge,
  getMatchCaption,
  formatCompetitorName,
  getScoreText,
  NO_SCORE,
} from '../matchText';
import { getMatchLabel } from '../names';
import { hasCompetitor } from '../rounds';
import useMatchMetrics from '../useMatchMetrics';
import MatchSide from './MatchSide';

const describeSide = ({ name, scoreText }) =>
  scoreText && scoreText !== NO_SCORE ? `${name} ${scoreText}` : name;

const MatchCard = ({
  match,
  competitorA,
  competitorB,
  placeholderA,
  placeholderB,
  ownEntryId,
  isFocused = false,
  showsRound = false,
  onSelect,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { captionHeight, sideHeight } = useMatchMetrics();
  const badge = getStateBadge(match, t);
  const caption = getMatchCaption(match, t);
  const hasRoomForNumber = !useIsNarrowScreen() || !badge || !caption;

  const getSideProps = (side, competitor, placeholder) => ({
    matchId: match.id,
    competitor,
    name: competitor
      ? formatCompetitorName(competitor, competitor.entryId === ownEntryId, t)
      : placeholder,
    scoreText: getScoreText(match, side, competitor, t),
    isWinner: match.winner === side,
    isLoser: match.winner === getOppositeSide(side) || match.forfeitSide === 'both',
    height: sideHeight,
  });
  const sideA = getSideProps('A', competitorA, placeholderA);
  const sideB = getSideProps('B', competitorB, placeholderB);
  const description = t('bracket.matchDescription', {
    round: getMatchLabel(match, t),
    sideA: describeSide(sideA),
    sideB: describeSide(sideB),
  });

  return (
    <View>
      <Row gap="xs" style={{ height: captionHeight }}>
        {badge && <StatusBadge {...badge} style={styles.badge} />}
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {joinDetails([
            showsRound && match.section !== 'third_place' && getMatchLabel(match, t),
            caption,
          ])}
        </Text>
        {hasRoomForNumber && (
          <Text variant="micro" color="textSecondary">
            {t('bracket.matchNumber', { number: match.number })}
          </Text>
        )}
      </Row>
      <Card
        accessible
        role={match.isBye ? 'group' : 'button'}
        aria-label={joinLabelParts([description, badge?.label, caption])}
        onPress={match.isBye ? undefined : () => onSelect(match.id)}
        isPadded={false}
        isHighlighted={hasCompetitor(match, ownEntryId)}
        style={[
          styles.card,
          (match.isBye || match.status === 'void') && styles.skipped,
          isFocused && styles.focused,
        ]}
      >
        <MatchSide {...sideA} />
        <Divider />
        <MatchSide {...sideB} />
      </Card>
    </View>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    badge: { flexShrink: 1 },
    caption: { flex: 1 },
    card: { borderRadius: radii.sm },
    skipped: { borderStyle: 'dashed' },
    focused: { borderColor: colors.brandText, boxShadow: `0 0 0 2px ${colors.brandText}` },
  });

export default memo(MatchCard);
