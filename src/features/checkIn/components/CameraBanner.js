import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const CameraBanner = ({ problem, onRetry }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const actionsByProblem = {
    denied: { actionLabel: t('checkIn.openSettings'), onAction: () => links.openSettings() },
    failed: { actionLabel: t('common.actions.retry'), onAction: onRetry },
  };

  return (
    <Banner
      icon="camera-off-outline"
      message={t(`checkIn.cameraProblems.${problem}`)}
      {...actionsByProblem[problem]}
    />
  );
};

export default CameraBanner;
