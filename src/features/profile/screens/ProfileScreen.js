import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, ListSection, Screen, SkeletonList } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import useUnreadMessageCount from '../../messages/useUnreadMessageCount';
import { useGetStatsQuery } from '../../stats/api';
import StatsTiles from '../../stats/components/StatsTiles';
import IdentityCard from '../components/IdentityCard';

const LINK_ICONS_BY_SECTION = {
  playing: { Stats: 'chart-box-outline', Achievements: 'medal-outline' },
  hosting: { Analytics: 'chart-line', Templates: 'file-document-multiple-outline' },
  community: { Threads: 'message-text-outline', MyReports: 'flag-outline' },
};

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const statsQuery = useGetStatsQuery();
  const unreadCount = useUnreadMessageCount();
  const linkValues = {
    Threads: unreadCount > 0 ? t('profile.unreadCount', { count: unreadCount }) : undefined,
  };

  const renderLink = ([routeName, icon]) => (
    <ListRow
      key={routeName}
      icon={icon}
      title={t(`profile.links.${routeName}.title`)}
      subtitle={t(`profile.links.${routeName}.subtitle`)}
      value={linkValues[routeName]}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen
      isTab
      isScrollable
      title={t('common.tabs.profile')}
      onRefresh={statsQuery.refetch}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <IdentityCard
        user={user}
        action={
          <IconButton
            icon="pencil-outline"
            label={t('profile.edit.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
      {statsQuery.isLoading && <SkeletonList variant="tile" count={3} />}
      {statsQuery.data && <StatsTiles stats={statsQuery.data} />}
      {Object.entries(LINK_ICONS_BY_SECTION).map(([sectionName, linkIcons]) => (
        <ListSection key={sectionName} title={t(`profile.sections.${sectionName}`)}>
          {Object.entries(linkIcons).map(renderLink)}
        </ListSection>
      ))}
    </Screen>
  );
};

export default ProfileScreen;
