import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components';

const CrashScreen = ({ onRecover }) => {
  const { t } = useTranslation();

  return (
    <Screen header={null} isScrollable>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.action')}
        onAction={onRecover}
      />
    </Screen>
  );
};

export default CrashScreen;
