import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useGetStatsQuery } from '../api';
import FiguresSkeleton from '../components/FiguresSkeleton';
import MatchHistoryList from '../components/MatchHistoryList';

const StatsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetStatsQuery();

  return (
    <Screen title={t('stats.title')}>
      <QueryState query={query} skeleton={<FiguresSkeleton />}>
        {(stats) => (
          <MatchHistoryList
            userId={user.id}
            stats={stats}
            onRefresh={query.refetch}
            emptyStateProps={{
              message: t('stats.history.emptyMessage'),
              actionLabel: t('stats.history.findEvent'),
              onAction: () => navigation.popTo('Tabs', { screen: 'Search' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default StatsScreen;
