import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Stack } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { describePairing, describeResult, describeStage } from '../descriptions';
import { hasResult } from '../results';

/** Lists the `clearMatches` of a `confirmation_required` response. */
const ClearedMatchList = ({ clearMatches }) => {
  const { t } = useTranslation();

  const renderMatch = ({ match, competitorA, competitorB, groupKind, groupName }) => {
    const competitorsBySide = { A: competitorA, B: competitorB };
    return (
      <ListRow
        key={match.id}
        title={describePairing(competitorsBySide, t)}
        subtitle={joinDetails([
          describeStage(match, { kind: groupKind, name: groupName }, t),
          hasResult(match) && describeResult(match, competitorsBySide, t),
        ])}
      />
    );
  };

  if (clearMatches.length === 0) {
    return <Banner tone="neutral" message={t('scoring.correction.clearsNothing')} />;
  }
  return (
    <Stack gap="sm">
      <Banner message={t('scoring.correction.clears', { count: clearMatches.length })} />
      <ListGroup>{clearMatches.map(renderMatch)}</ListGroup>
    </Stack>
  );
};

export default ClearedMatchList;
