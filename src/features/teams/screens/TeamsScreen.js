import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryState, Screen, SkeletonList } from '../../../components';
import useLiveEvent from '../../events/useLiveEvent';
import TeamList from '../components/TeamList';

const TeamsScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useLiveEvent(route.params.eventId);
  const event = getVisibleData(query);

  if (event) {
    return <TeamList event={event} />;
  }
  return (
    <Screen title={t('teams.title')}>
      <QueryState query={query} skeleton={<SkeletonList variant="block" height={180} isPadded />} />
    </Screen>
  );
};

export default TeamsScreen;
