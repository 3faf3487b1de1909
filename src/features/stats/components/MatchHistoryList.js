import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SectionHeader, SkeletonList } from '../../../components';
import { matchHistory } from '../api';
import PlayedMatchCard from './PlayedMatchCard';
import RecordCard from './RecordCard';
import StatsTiles from './StatsTiles';

const renderMatch = ({ item }) => <PlayedMatchCard match={item} />;

/** A user's totals and matches, below `header`. `onRefresh` refetches `stats`. */
const MatchHistoryList = ({ userId, stats, header, emptyStateProps, onRefresh }) => {
  const { t } = useTranslation();
  const query = matchHistory.useList({ userId });

  return (
    <PagedList
      query={query}
      renderItem={renderMatch}
      gap="sm"
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<SkeletonList count={4} />}
      header={
        <>
          {header}
          <StatsTiles stats={stats} />
          <RecordCard stats={stats} />
          {query.items.length > 0 && <SectionHeader title={t('stats.history.title')} />}
        </>
      }
      empty={
        <EmptyState
          isCompact
          icon="sword-cross"
          title={t('stats.history.emptyTitle')}
          {...emptyStateProps}
        />
      }
    />
  );
};

export default MatchHistoryList;
