import { useTranslation } from 'react-i18next';

import { Card, Fill, Row, Stack, StatusBadge, Text, TrendChart } from '../../../components';
import { formatDayAndMonth } from '../../../utils/dates';

/** `trend` has the running total of at least two days. */
const EntryTrendCard = ({ trend, today }) => {
  const { t } = useTranslation();
  const lastPoint = trend[trend.length - 1];
  const todayCount = lastPoint.date === today ? lastPoint.count - trend[trend.length - 2].count : 0;
  const labelledPoints = [trend[0], trend[Math.floor((trend.length - 1) / 2)], lastPoint];
  const labels = labelledPoints.map(({ date }) =>
    date === today ? t('dashboard.trend.today') : formatDayAndMonth(date),
  );

  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Fill>
            <Text role="heading" variant="bodyStrong">
              {t('dashboard.trend.title')}
            </Text>
          </Fill>
          {todayCount > 0 && (
            <StatusBadge tone="success" label={t('dashboard.trend.added', { total: todayCount })} />
          )}
        </Row>
        {lastPoint.count > 0 ? (
          <TrendChart
            values={trend.map((point) => point.count)}
            labels={labels}
            height={96}
            label={t('dashboard.trend.summary', {
              firstCount: trend[0].count,
              lastCount: lastPoint.count,
              date: labels[0],
            })}
          />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {t('dashboard.trend.empty')}
          </Text>
        )}
      </Stack>
    </Card>
  );
};

export default EntryTrendCard;
