import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScrollBody } from '../../../components';
import FiguresSkeleton from '../../stats/components/FiguresSkeleton';
import MatchHistoryList from '../../stats/components/MatchHistoryList';
import { useGetUserProfileQuery } from '../api';
import IdentityCard from '../components/IdentityCard';

const UserProfileScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetUserProfileQuery({ userId: route.params.userId });

  const renderProfile = (user) => {
    if (user.stats) {
      return (
        <MatchHistoryList
          userId={user.id}
          stats={user.stats}
          header={<IdentityCard user={user} />}
          emptyStateProps={{ message: t('profile.noMatches') }}
          onRefresh={query.refetch}
        />
      );
    }
    const reason = user.isDeleted ? 'deleted' : 'private';
    return (
      <ScrollBody onRefresh={query.refetch}>
        <IdentityCard user={user} />
        <EmptyState
          icon={user.isDeleted ? 'account-off' : 'lock'}
          title={t(`profile.hidden.${reason}.title`)}
          message={t(`profile.hidden.${reason}.message`)}
        />
      </ScrollBody>
    );
  };

  return (
    <Screen title={t('common.tabs.profile')}>
      <QueryState query={query} skeleton={<FiguresSkeleton />}>
        {renderProfile}
      </QueryState>
    </Screen>
  );
};

export default UserProfileScreen;
