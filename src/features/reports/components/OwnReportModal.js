import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { STATUS_TONES } from '../options';
import ReportDetails from './ReportDetails';

const StatusBanner = ({ report: { status, isForOperator } }) => {
  const { t } = useTranslation();

  return isForOperator ? (
    <Banner
      icon="email-fast-outline"
      title={t('reports.card.withOperator')}
      message={t('reports.own.operatorMessage')}
    />
  ) : (
    <Banner
      tone={STATUS_TONES[status]}
      icon={status === 'open' ? 'clock-outline' : undefined}
      title={t(`reports.statuses.${status}`)}
      message={t(`reports.own.statusMessages.${status}`)}
    />
  );
};

/** The reporter's view of `report`. The sheet is closed while `report` is undefined. */
const OwnReportModal = ({ report, onClose }) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={Boolean(report)}
      title={report && t(`reports.categories.${report.category}`)}
      subtitle={report && joinDetails([report.event.title, formatDateTime(report.createdAt)])}
      onClose={onClose}
    >
      {report && <StatusBanner report={report} />}
      {report && <ReportDetails report={report} />}
    </BottomSheet>
  );
};

export default OwnReportModal;
