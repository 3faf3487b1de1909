import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListGroup,
  QueryState,
  Row,
  Screen,
  ScrollBody,
  SectionHeader,
  StatTile,
  Text,
} from '../../../components';
import { useGetAnalyticsQuery } from '../api';
import AnalyticsCharts from '../components/AnalyticsCharts';
import EventFiguresRow from '../components/EventFiguresRow';
import FiguresSkeleton from '../components/FiguresSkeleton';
import { formatNumber, formatRate } from '../figures';

const AnalyticsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetAnalyticsQuery();

  return (
    <Screen title={t('stats.analytics.title')} subtitle={t('stats.analytics.subtitle')}>
      <QueryState
        query={query}
        skeleton={<FiguresSkeleton />}
        isEmpty={({ events }) => events.length === 0}
        empty={
          <EmptyState
            icon="chart-line"
            title={t('stats.analytics.emptyTitle')}
            message={t('stats.analytics.emptyMessage')}
            actionLabel={t('stats.analytics.openMyEvents')}
            onAction={() => navigation.popTo('Tabs', { screen: 'MyEvents' })}
          />
        }
      >
        {(analytics) => (
          <ScrollBody onRefresh={query.refetch}>
            <Row wrap>
              <StatTile
                label={t('stats.analytics.entries')}
                value={formatNumber(analytics.entryCount)}
              />
              {['attendanceRate', 'completionRate'].map((rateName) => (
                <StatTile
                  key={rateName}
                  label={t(`stats.analytics.rates.${rateName}`)}
                  value={formatRate(analytics[rateName])}
                />
              ))}
            </Row>
            <Text variant="caption" color="textSecondary">
              {t('stats.analytics.explanation')}
            </Text>
            <AnalyticsCharts analytics={analytics} />
            <SectionHeader title={t('stats.analytics.events')} />
            <ListGroup>
              {analytics.events.map((event) => (
                <EventFiguresRow key={event.id} event={event} />
              ))}
            </ListGroup>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
};

export default AnalyticsScreen;
