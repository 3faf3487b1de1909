import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack, Text } from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import MatchBadge from '../MatchBadge';
import ResultRows from '../ResultRows';

const SummaryPanel = ({ event, match, competitorsBySide, isOrganizer, onSelectPanel }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <Stack>
          <Row justify="space-between" wrap>
            <Text variant="captionStrong" color="textSecondary">
              {joinDetails([
                t('scoring.matchNumber', { number: match.number }),
                match.bestOf && t('scoring.bestOf', { bestOf: match.bestOf }),
              ])}
            </Text>
            <MatchBadge match={match} />
          </Row>
          <ResultRows
            competitorsBySide={competitorsBySide}
            result={match}
            byeSide={match.byeSide}
          />
        </Stack>
      </Card>
      {isOrganizer && event.status !== 'cancelled' && (
        <Button
          variant="secondary"
          label={t('common.actions.more')}
          onPress={() => onSelectPanel('actions')}
        />
      )}
    </>
  );
};

export default SummaryPanel;
