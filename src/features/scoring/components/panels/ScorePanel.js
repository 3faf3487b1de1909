import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '../../../../components';
import { describeResult, getSideName } from '../../descriptions';
import MatchBadge from '../MatchBadge';
import ScoreForm from '../ScoreForm';

const ScorePanel = ({ match, competitorsBySide, submitResult, isSaving, onSelectPanel }) => {
  const { t } = useTranslation();
  const { report } = match;
  const reportValues = report && {
    name: getSideName(competitorsBySide[report.side], t),
    result: describeResult(report, competitorsBySide, t),
  };

  const renderLink = (panelName, label) => (
    <Button variant="text" label={label} onPress={() => onSelectPanel(panelName)} />
  );

  return (
    <>
      {report && (
        <Banner
          tone={report.isDisputed ? 'error' : 'warning'}
          message={
            report.isDisputed
              ? t('scoring.report.disputedForOrganizer', reportValues)
              : t('scoring.report.pendingForOrganizer', reportValues)
          }
        />
      )}
      {Boolean(match.forfeitSide) && (
        <Banner tone="neutral" message={describeResult(match, competitorsBySide, t)} />
      )}
      {!report && (match.syncStatus || match.status === 'live') && (
        <Row>
          <MatchBadge match={match} />
        </Row>
      )}
      <ScoreForm
        match={match}
        competitorsBySide={competitorsBySide}
        submitLabel={t('common.actions.save')}
        isSaving={isSaving}
        onSubmit={submitResult}
      >
        <Row justify="space-evenly" wrap>
          {match.status === 'scheduled' && renderLink('start', t('scoring.panels.start'))}
          {renderLink('forfeit', t('scoring.panels.forfeit'))}
          {renderLink('actions', t('common.actions.more'))}
        </Row>
      </ScoreForm>
    </>
  );
};

export default ScorePanel;
