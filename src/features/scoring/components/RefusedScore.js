import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import { Banner, Button, Stack } from '../../../components';
import { discardScore, overrideRefusal } from '../queue/queueActions';
import { hasResult, hasSameSides } from '../results';
import useQueueAction from '../useQueueAction';
import AuthoredResult from './AuthoredResult';
import ClearedMatchList from './ClearedMatchList';
import SavedResult from './SavedResult';

/** Returns the explanation and button labels for the refusal. */
const describeRefusal = (score, t) => {
  const { refusal } = score;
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
    const explanation = (
      <>
        <Banner tone="error" message={t('scoring.conflict.otherSides')} />
        {hasResult(refusal.match) && <SavedResult score={score} />}
      </>
    );
    // A retry succeeds once a correction of an earlier match has restored the sides.
    return { explanation, discardLabel, overrideLabel: t('common.actions.retry') };
  }
  return {
    explanation: <SavedResult score={score} />,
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
        <Button label={overrideLabel} onPress={() => settleScore(overrideRefusal(score))} />
        <Button
          variant="secondary"
          label={discardLabel}
          onPress={() => settleScore(discardScore(score.id))}
        />
      </Stack>
    </Stack>
  );
};

export default RefusedScore;
