import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../../components';

const FILTERS_BY_COUNTER = { applied: 'all', approved: 'approved', checkedIn: 'checkedIn' };

const CounterRow = ({ eventId, counters }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row wrap>
      {Object.entries(FILTERS_BY_COUNTER).map(([counterName, filter]) => (
        <StatTile
          key={counterName}
          label={t(`dashboard.counters.${counterName}`)}
          value={counters[counterName]}
          onPress={() => navigation.navigate('Participants', { eventId, filter })}
        />
      ))}
    </Row>
  );
};

export default CounterRow;
