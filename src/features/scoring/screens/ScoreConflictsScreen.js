import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { getMatchLabel } from '../../bracket/names';
import RefusedScore from '../components/RefusedScore';
import { describePairing, describeResult } from '../descriptions';
import { getSyncStatuses } from '../queue/dependencies';
import { discardScore } from '../queue/queueActions';
import { selectQueuedScores } from '../queue/scoreQueueSlice';
import useQueueAction from '../useQueueAction';

const WAITING_ICONS = { failing: 'sync-alert', held: 'pause', queued: 'cloud-upload-outline' };

const ScoreConflictsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const scores = useSelector(selectQueuedScores);
  const runQueueAction = useQueueAction();
  const [discardedScoreId, setDiscardedScoreId] = useState(null);
  const statuses = getSyncStatuses(scores);

  const handleDiscard = async () => {
    await runQueueAction(discardScore(discardedScoreId));
    setDiscardedScoreId(null);
  };

  const renderConflict = (score) => (
    <Card key={score.id}>
      <Stack>
        <Stack gap="xxs">
          <Text role="heading" variant="subheading">
            {getMatchLabel(score, t)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {score.eventTitle}
          </Text>
        </Stack>
        <RefusedScore score={score} />
      </Stack>
    </Card>
  );

  const renderWaitingScore = (score) => {
    const pairing = describePairing(score.competitorsBySide, t);
    return (
      <ListRow
        key={score.id}
        icon={WAITING_ICONS[statuses.get(score.id)]}
        tone={score.isFailing ? 'error' : 'warning'}
        title={describeResult(score.result, score.competitorsBySide, t)}
        subtitle={joinDetails([pairing, getMatchLabel(score, t), score.eventTitle])}
        trailing={
          <IconButton
            icon="delete-outline"
            variant="plain"
            label={t('scoring.queue.discardLabel', { pairing })}
            onPress={() => setDiscardedScoreId(score.id)}
          />
        }
      />
    );
  };

  const renderSection = (status) => {
    const sectionScores = scores.filter((score) => statuses.get(score.id) === status);
    return (
      sectionScores.length > 0 && (
        <Stack key={status} gap="sm">
          <SectionLabel>{t(`scoring.syncStatuses.${status}`)}</SectionLabel>
          <Text variant="bodySmall" color="textSecondary">
            {t(`scoring.queue.explanations.${status}`)}
          </Text>
          {status === 'conflict' ? (
            sectionScores.map(renderConflict)
          ) : (
            <ListGroup>{sectionScores.map(renderWaitingScore)}</ListGroup>
          )}
        </Stack>
      )
    );
  };

  return (
    <Screen title={t('scoring.queue.title')} isScrollable>
      {['conflict', 'failing', 'held', 'queued'].map(renderSection)}
      {scores.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('scoring.queue.emptyTitle')}
          message={t('scoring.queue.emptyMessage')}
          actionLabel={t('common.actions.done')}
          onAction={() => navigation.goBack()}
        />
      )}
      <ConfirmDialog
        isVisible={discardedScoreId !== null}
        icon="delete-outline"
        title={t('scoring.queue.discardTitle')}
        message={t('scoring.queue.discardMessage')}
        confirmLabel={t('scoring.conflict.discard')}
        isDestructive
        onConfirm={handleDiscard}
        onClose={() => setDiscardedScoreId(null)}
      />
    </Screen>
  );
};

export default ScoreConflictsScreen;
