import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { constraints } from '../../../api/generated/constraints';
import {
  Avatar,
  Button,
  Card,
  Row,
  Stepper,
  Text,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../components';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describeResult, getSideName } from '../descriptions';
import { getRequiredWins, getWinner, isPossibleScore, SIDES } from '../results';

const MAX_SCORE = constraints.MatchResult.scoreA.maximum;

/**
 * The two steppers and the submit button. `children` go between them, or last with large text,
 * where they would push the button off screen.
 */
const ScoreForm = ({ match, competitorsBySide, submitLabel, isSaving, onSubmit, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const [scores, setScores] = useState(() => {
    const { scoreA, scoreB } = match.report ?? match;
    return { scoreA: scoreA ?? 0, scoreB: scoreB ?? 0 };
  });
  const { bestOf } = match;
  const requiredWins = bestOf && getRequiredWins(bestOf);
  const isPossible = isPossibleScore(scores, match);

  const renderSide = (side) => {
    const competitor = competitorsBySide[side];
    const name = getSideName(competitor, t);
    const field = `score${side}`;
    return (
      <Card key={side} style={[styles.side, getWinner(scores) === side && styles.leading]}>
        <Row style={isLargeText && styles.stacked}>
          {!isNarrowScreen && !isLargeText && (
            <Avatar name={name} avatarUrl={competitor.avatarUrl} size={36} />
          )}
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Stepper
            label={t('scoring.score.inputLabel', { name })}
            value={scores[field]}
            max={requiredWins ?? MAX_SCORE}
            onChange={(value) => setScores((current) => ({ ...current, [field]: value }))}
          />
        </Row>
      </Card>
    );
  };

  return (
    <>
      {SIDES.map(renderSide)}
      {(Boolean(bestOf) || !match.allowsDraw) && (
        <Text variant="caption" color="textSecondary" align="center">
          {bestOf ? t('scoring.score.bestOf', { bestOf, requiredWins }) : t('scoring.score.noDraw')}
        </Text>
      )}
      {!isLargeText && children}
      <Button
        label={joinDetails([
          submitLabel,
          isPossible && describeResult(scores, competitorsBySide, t),
        ])}
        disabled={!isPossible}
        isLoading={isSaving}
        onPress={() => onSubmit(scores)}
      />
      {isLargeText && children}
    </>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    side: { padding: spacing.md },
    stacked: { flexDirection: 'column' },
    name: { flexGrow: 1, flexShrink: 1 },
    leading: { borderColor: colors.brand },
  });

export default ScoreForm;
