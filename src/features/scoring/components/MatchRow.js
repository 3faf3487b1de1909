import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { getMatchBadge } from '../badges';
import { describePairing, describeResult, describeStage } from '../descriptions';
import { hasResult } from '../results';
import MatchBadge from './MatchBadge';
import ResultRows from './ResultRows';

const MatchRow = ({ match, group, competitorA, competitorB, onPress }) => {
  const { t } = useTranslation();
  const competitorsBySide = { A: competitorA, B: competitorB };
  const stage = describeStage(match, group, t);
  const label = joinDetails([
    describePairing(competitorsBySide, t),
    stage,
    hasResult(match) && describeResult(match, competitorsBySide, t),
    getMatchBadge(match, t)?.label,
  ]);

  return (
    <Card label={label} onPress={() => onPress(match.id)}>
      <Stack>
        <Row justify="space-between" wrap>
          <Text variant="captionStrong" color="textSecondary">
            {joinDetails([stage, t('scoring.matchNumber', { number: match.number })])}
          </Text>
          <MatchBadge match={match} />
        </Row>
        <ResultRows competitorsBySide={competitorsBySide} result={match} />
      </Stack>
    </Card>
  );
};

export default memo(MatchRow);
