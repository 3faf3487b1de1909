import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../../components';
import { getMatchBadge } from '../badges';

const MatchBadge = ({ match }) => {
  const { t } = useTranslation();
  const badge = getMatchBadge(match, t);
  return badge && <StatusBadge {...badge} />;
};

export default MatchBadge;
