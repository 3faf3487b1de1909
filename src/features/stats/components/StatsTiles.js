import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../../components';
import { formatNumber, formatRate } from '../figures';

const StatsTiles = ({ stats }) => {
  const { t } = useTranslation();

  return (
    <Row wrap>
      <StatTile label={t('stats.totals.winRate')} value={formatRate(stats.winRate)} />
      <StatTile
        label={t('stats.totals.averagePlacing')}
        value={formatNumber(stats.averagePlacing)}
      />
      <StatTile label={t('stats.totals.points')} value={formatNumber(stats.points)} />
    </Row>
  );
};

export default StatsTiles;
