import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, SkeletonList } from '../../../components';
import { ownReportList } from '../api';
import OwnReportModal from '../components/OwnReportModal';
import ReportCard from '../components/ReportCard';

const MyReportsScreen = () => {
  const { t } = useTranslation();
  const query = ownReportList.useList({});
  const [selectedId, setSelectedId] = useState(null);

  return (
    <Screen title={t('reports.own.title')}>
      <PagedList
        query={query}
        renderItem={({ item: report }) => (
          <ReportCard
            report={report}
            source={report.event.title}
            onPress={() => setSelectedId(report.id)}
          />
        )}
        skeleton={<SkeletonList variant="block" count={4} />}
        empty={
          <EmptyState
            icon="flag"
            title={t('reports.own.emptyTitle')}
            message={t('reports.own.emptyMessage')}
          />
        }
      />
      <OwnReportModal
        report={query.items.find((report) => report.id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </Screen>
  );
};

export default MyReportsScreen;
