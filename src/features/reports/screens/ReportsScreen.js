import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, PagedList, Screen, SkeletonList } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import { useGetEventQuery } from '../../events/api';
import { eventReportList } from '../api';
import ReportCard from '../components/ReportCard';
import ReviewModal from '../components/ReviewModal';
import { getStatusOptions } from '../options';

const ALL_STATUSES = 'all';

const ReportsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const [status, setStatus] = useState(ALL_STATUSES);
  const [selectedReport, setSelectedReport] = useState(null);
  const isFiltered = status !== ALL_STATUSES;
  const { currentData: event } = useGetEventQuery({ eventId });
  const query = eventReportList.useList({ eventId, status: isFiltered ? status : undefined });

  const renderReport = ({ item: report }) => (
    <ReportCard
      report={report}
      source={t('reports.card.fromUser', { name: getDisplayName(report.reporter, t) })}
      onPress={() => setSelectedReport(report)}
    />
  );

  const emptyState = isFiltered ? (
    <EmptyState
      isCompact
      icon="filter-outline"
      title={t('reports.list.noMatchTitle')}
      actionLabel={t('reports.list.showAll')}
      onAction={() => setStatus(ALL_STATUSES)}
    />
  ) : (
    <EmptyState
      icon="shield-check"
      title={t('reports.list.emptyTitle')}
      message={t('reports.list.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('reports.list.title')}
      subtitle={event?.title}
      toolbar={
        <ChipGroup
          isScrollable
          label={t('reports.review.status')}
          options={[{ value: ALL_STATUSES, label: t('reports.list.all') }, ...getStatusOptions(t)]}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderReport}
        skeleton={<SkeletonList variant="block" count={4} />}
        empty={emptyState}
      />
      {selectedReport && (
        <ReviewModal
          key={selectedReport.id}
          report={selectedReport}
          onClosed={() => setSelectedReport(null)}
        />
      )}
    </Screen>
  );
};

export default ReportsScreen;
