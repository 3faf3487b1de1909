import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Banner, Button, Card, Stack, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getAuthorName } from '../descriptions';
import { discardScore, overrideRefusal } from '../queue/queueActions';
import { hasResult, hasSameSides } from '../results';
import useQueueAction from '../useQueueAction';
import ClearedMatchList from './ClearedMatchList';
import ResultRows from './ResultRows';

const AuthoredResult = ({ caption, time, ...rowProps }) => {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.result}>
      <Stack gap="sm">
        <Text variant="captionStrong" color="textSecondary">
          {joinDetails([caption, time && formatTime(time)])}
        </Text>
        <ResultRows {...rowProps} />
      </Stack>
    </Card>
  );
};

/** Returns the explanation and button labels for the refusal. Some refusals have no override. */
const describeRefusal = (score, t) => {
  const { refusal, competitorsBySide } = score;
  const discardLabel = t('scoring.conflict.discard');

  if (refusal.code === 'confirmation_required') {
    return {
      explanation: <ClearedMatchList clearMatches={refusal.clearMatches} />,
      discardLabel: t('scoring.conflict.keep'),
      overrideLabel: t('scoring.correction.confirm'),
    };
  }
  if (refusal.code !== 'version_conflict') {
    const explanation = <Banner tone="error" message={getErrorMessage(refusal)} />;
    return { explanation, discardLabel, overrideLabel: t('common.actions.retry') };
  }
  if (!hasSameSides(refusal.match, score)) {
    const explanation = <Banner tone="error" message={t('scoring.conflict.otherSides')} />;
    return { explanation, discardLabel };
  }

  const name = getAuthorName(refusal.author, t);
  const caption = hasResult(refusal.match)
    ? t('scoring.conflict.savedBy', { name })
    : t('scoring.conflict.clearedBy', { name });
  return {
    explanation: (
      <AuthoredResult
        caption={refusal.author ? caption : t('scoring.conflict.saved')}
        time={refusal.changedAt}
        competitorsBySide={competitorsBySide}
        result={refusal.match}
      />
    ),
    discardLabel: t('scoring.conflict.keep'),
    overrideLabel: t('scoring.conflict.replace'),
  };
};

/** A queued score that the server refused, with the choices that settle it. */
const RefusedScore = ({ score, onSettled }) => {
  const { t } = useTranslation();
  const runQueueAction = useQueueAction();
  const { explanation, discardLabel, overrideLabel } = describeRefusal(score, t);

  const settleScore = async (queueAction) => {
    if (await runQueueAction(queueAction)) {
      onSettled?.();
    }
  };

  return (
    <Stack>
      <AuthoredResult
        caption={t('scoring.conflict.yours')}
        time={score.enteredAt}
        competitorsBySide={score.competitorsBySide}
        result={score.result}
      />
      {explanation}
      <Stack gap="sm">
        {Boolean(overrideLabel) && (
          <Button label={overrideLabel} onPress={() => settleScore(overrideRefusal(score))} />
        )}
        <Button
          variant="secondary"
          label={discardLabel}
          onPress={() => settleScore(discardScore(score.id))}
        />
      </Stack>
    </Stack>
  );
};

const createStyles = ({ spacing }) => StyleSheet.create({ result: { padding: spacing.md } });

export default RefusedScore;
