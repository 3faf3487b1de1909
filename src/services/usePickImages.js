import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useServices } from './ServicesContext';

/** Returns a function that resolves to at most `limit` images, or to none after showing an error. */
const usePickImages = () => {
  const { t } = useTranslation();
  const { images } = useServices();
  const { showToast } = useToast();

  return (limit) =>
    images.pickImages({ limit }).catch(() => {
      showToast(t('common.fieldErrors.not_an_image'), { tone: 'error' });
      return [];
    });
};

export default usePickImages;
