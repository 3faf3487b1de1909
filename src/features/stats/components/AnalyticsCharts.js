import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { BarChart, Card, Row, Stack, StatusBadge, Text, TrendChart } from '../../../components';
import { formatShortDate, formatTime } from '../../../utils/dates';

const HOURS_BETWEEN_LABELS = 6;

const formatHour = (hour) => formatTime(moment({ hour }));

const ChartCard = ({ title, summary, children }) => (
  <Card>
    <Stack>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        <StatusBadge tone="brand" label={summary} />
      </Row>
      {children}
    </Stack>
  </Card>
);

const AnalyticsCharts = ({ analytics: { events, entryCountsByHour } }) => {
  const { t } = useTranslation();
  const chronologicalEvents = [...events].reverse();
  const entryCounts = chronologicalEvents.map((event) => event.approvedCount);
  const dates = chronologicalEvents.map((event) => formatShortDate(event.startAt));
  const peakHour = entryCountsByHour.indexOf(Math.max(...entryCountsByHour));
  const trendSummary = t('stats.analytics.largestEvent', { count: Math.max(...entryCounts) });
  const hourSummary = t('stats.analytics.peakHour', { time: formatHour(peakHour) });

  return (
    <>
      <ChartCard title={t('stats.analytics.entryTrend')} summary={trendSummary}>
        <TrendChart
          values={entryCounts}
          labels={[...new Set([dates[0], dates[dates.length - 1]])]}
          label={trendSummary}
        />
      </ChartCard>
      {entryCountsByHour[peakHour] > 0 && (
        <ChartCard title={t('stats.analytics.popularHours')} summary={hourSummary}>
          <BarChart
            label={hourSummary}
            bars={entryCountsByHour.map((value, hour) => ({
              value,
              label:
                hour % HOURS_BETWEEN_LABELS === HOURS_BETWEEN_LABELS / 2 ? formatHour(hour) : '',
            }))}
          />
        </ChartCard>
      )}
    </>
  );
};

export default AnalyticsCharts;
