import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { Banner, Button, Card } from '../../../../components';
import {
  useConfirmMatchReportMutation,
  useDisputeMatchReportMutation,
  useReportMatchResultMutation,
} from '../../api';
import { getSideName } from '../../descriptions';
import { getMatchPrecondition, getOppositeSide, pickResult } from '../../results';
import ResultRows from '../ResultRows';
import ScoreForm from '../ScoreForm';

/** A player's view of their own match: report a score, or answer the opponent's. */
const ReportPanel = ({ match, competitorsBySide, userSide, onClose }) => {
  const { t } = useTranslation();
  const { id: matchId, report } = match;
  const name = getSideName(competitorsBySide[getOppositeSide(userSide)], t);
  const [reportResult, reportState] = useAction(useReportMatchResultMutation, {
    successMessage: t('scoring.report.waiting', { name }),
  });
  const [confirmReport, confirmState] = useAction(useConfirmMatchReportMutation, {
    successMessage: t('scoring.report.confirmed'),
  });
  const [disputeReport, disputeState] = useAction(useDisputeMatchReportMutation);

  const closeOnSuccess = ({ error }) => !error && onClose();

  const handleReport = (scores) => {
    const body = { ...scores, ...getMatchPrecondition(match) };
    return reportResult({ matchId, body }).then(closeOnSuccess);
  };

  const handleConfirm = () =>
    confirmReport({ matchId, body: { scoreA: report.scoreA, scoreB: report.scoreB } }).then(
      closeOnSuccess,
    );

  if (!report || (report.side === userSide && !report.isDisputed)) {
    return (
      <>
        <Banner
          tone="neutral"
          message={
            report ? t('scoring.report.waiting', { name }) : t('scoring.report.hint', { name })
          }
        />
        <ScoreForm
          match={match}
          competitorsBySide={competitorsBySide}
          submitLabel={t('scoring.report.send')}
          isSaving={reportState.isLoading}
          onSubmit={handleReport}
        />
      </>
    );
  }

  return (
    <>
      <Banner
        tone={report.isDisputed ? 'warning' : 'neutral'}
        message={
          report.isDisputed ? t('scoring.report.disputed') : t('scoring.report.question', { name })
        }
      />
      <Card>
        <ResultRows competitorsBySide={competitorsBySide} result={pickResult(report)} />
      </Card>
      {!report.isDisputed && (
        <>
          <Button
            label={t('scoring.report.confirm')}
            isLoading={confirmState.isLoading}
            onPress={handleConfirm}
          />
          <Button
            variant="danger"
            label={t('scoring.report.dispute')}
            isLoading={disputeState.isLoading}
            onPress={() => disputeReport({ matchId })}
          />
        </>
      )}
    </>
  );
};

export default ReportPanel;
