import { useTranslation } from 'react-i18next';

import { QueryState, Screen, SkeletonList } from '../../../components';
import useLiveEvent from '../../events/useLiveEvent';
import TeamList from '../components/TeamList';

const TeamsScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useLiveEvent(route.params.eventId);

  if (query.currentData) {
    return <TeamList event={query.currentData} />;
  }
  return (
    <Screen title={t('teams.title')}>
      <QueryState query={query} skeleton={<SkeletonList variant="block" height={180} isPadded />} />
    </Screen>
  );
};

export default TeamsScreen;
