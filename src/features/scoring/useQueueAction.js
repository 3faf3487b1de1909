import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that dispatches a queue action and resolves to whether it was stored. */
const useQueueAction = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crashReports } = useServices();
  const { showToast } = useToast();

  return async (queueAction) => {
    try {
      await dispatch(queueAction);
      return true;
    } catch (error) {
      crashReports.reportError(error);
      showToast(t('scoring.queue.storageFailed'), { tone: 'error' });
      return false;
    }
  };
};

export default useQueueAction;
