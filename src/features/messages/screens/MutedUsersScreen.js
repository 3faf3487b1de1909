import { useTranslation } from 'react-i18next';

import { Avatar, Button, EmptyState, ListRow, PagedList, Screen } from '../../../components';
import useMutes from '../useMutes';

const MutedUsersScreen = () => {
  const { t } = useTranslation();
  const { query, buildMuteAction } = useMutes();

  const renderUser = ({ item: user }) => {
    const unmuteAction = buildMuteAction(user);
    return (
      <ListRow
        title={user.displayName}
        leading={<Avatar name={user.displayName} avatarUrl={user.avatarUrl} />}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('messages.mute.unmute')}
            accessibilityLabel={unmuteAction.label}
            onPress={unmuteAction.onPress}
          />
        }
      />
    );
  };

  return (
    <Screen title={t('messages.mute.title')} subtitle={t('settings.mutedUsersSubtitle')}>
      <PagedList
        query={query}
        renderItem={renderUser}
        gap="xs"
        empty={
          <EmptyState
            icon="volume-off"
            title={t('messages.mute.emptyTitle')}
            message={t('messages.mute.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default MutedUsersScreen;
