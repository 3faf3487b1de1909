import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import useScoreSubmission from '../../useScoreSubmission';
import RefusedScore from '../RefusedScore';
import ActionsPanel from './ActionsPanel';
import ForfeitPanel from './ForfeitPanel';
import HistoryPanel from './HistoryPanel';
import ReportPanel from './ReportPanel';
import SchedulePanel from './SchedulePanel';
import ScorePanel from './ScorePanel';
import StartPanel from './StartPanel';
import SummaryPanel from './SummaryPanel';

const RefusalPanel = ({ refusedScore, onClose }) => (
  <RefusedScore score={refusedScore} onSettled={onClose} />
);

const PANELS = {
  actions: ActionsPanel,
  correction: ScorePanel,
  forfeit: ForfeitPanel,
  history: HistoryPanel,
  refusal: RefusalPanel,
  report: ReportPanel,
  schedule: SchedulePanel,
  score: ScorePanel,
  start: StartPanel,
  summary: SummaryPanel,
};

/** Renders the panel `name` of the match sheet. Every panel receives the same `context`. */
const MatchPanel = ({ name, hasBackButton, ...context }) => {
  const { t } = useTranslation();
  const submission = useScoreSubmission(context);
  const Panel = PANELS[name];

  return (
    <>
      <Panel {...context} {...submission} />
      {hasBackButton && (
        <Button
          variant="text"
          icon="chevron-left"
          label={t('common.actions.back')}
          onPress={() => context.onSelectPanel(null)}
        />
      )}
    </>
  );
};

export default MatchPanel;
