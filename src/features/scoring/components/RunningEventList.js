import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import useRunningEvents from '../useRunningEvents';

const MAX_EVENT_COUNT = 2;

/** Links an organizer to the matches of their events. Renders nothing when there are none. */
const RunningEventList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useRunningEvents(MAX_EVENT_COUNT);

  return (
    events.length > 0 && (
      <ListGroup>
        {events.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="scoreboard-outline"
            title={t('scoring.enterScores')}
            subtitle={title}
            onPress={() => navigation.navigate('Matches', { eventId: id })}
          />
        ))}
      </ListGroup>
    )
  );
};

export default RunningEventList;
