import { useTranslation } from 'react-i18next';
import useIsOnline from '../../store/useIsOnline';
import Banner from '../basics/Banner';

const OfflineBanner = ({ style }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    !isOnline && <Banner icon="cloud-off-outline" message={t('common.offline')} style={style} />
  );
};

export default OfflineBanner;
