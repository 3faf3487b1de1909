import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionLabel, Stack } from '../../../components';
import { isTeamEvent } from '../../events/eventRules';
import useUnreadMessageCount from '../../messages/useUnreadMessageCount';
import ProgressCard from './ProgressCard';

const ManagementLinks = ({ event, dashboard: { counters, progress, nextStep } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();
  const eventParams = { eventId: event.id };
  const grouping = { value: progress.groupedEntryCount, max: counters.approved };
  const hasGroups = progress.groupCount > 0;
  const hasGroupingCard = nextStep !== 'finish_groups' && (hasGroups || !event.isGenerated);

  const links = [
    isTeamEvent(event) && {
      name: 'teams',
      icon: 'account-multiple-outline',
      route: ['Teams', eventParams],
    },
    event.isGenerated && {
      name: 'matches',
      icon: 'sword-cross',
      route: ['Matches', eventParams],
      value: `${progress.finishedMatchCount}/${progress.matchCount}`,
    },
    {
      name: 'messages',
      icon: 'message-text-outline',
      route: ['Threads'],
      value: unreadCount > 0 ? t('dashboard.unread', { total: unreadCount }) : undefined,
    },
    { name: 'organizers', icon: 'account-key-outline', route: ['Organizers', eventParams] },
    { name: 'analytics', icon: 'chart-line', route: ['Analytics'] },
    { name: 'eventPage', icon: 'card-text-outline', route: ['EventDetail', eventParams] },
  ];

  const renderLink = ({ name, icon, route: [routeName, params], value }) => (
    <ListRow
      key={name}
      icon={icon}
      title={t(`dashboard.links.${name}`)}
      value={value}
      onPress={() => navigation.navigate(routeName, params, { pop: true })}
    />
  );

  return (
    <Stack gap="sm">
      <SectionLabel>{t('dashboard.manage')}</SectionLabel>
      {hasGroupingCard && (
        <ProgressCard
          title={t(event.format === 'meetup' ? 'dashboard.shortcuts.tables' : 'dashboard.groups')}
          caption={
            hasGroups
              ? t('dashboard.steps.finish_groups.caption', grouping)
              : t('dashboard.noGroups')
          }
          progress={grouping}
          onPress={() => navigation.navigate('Groups', eventParams)}
        />
      )}
      <ListGroup>{links.filter(Boolean).map(renderLink)}</ListGroup>
    </Stack>
  );
};

export default ManagementLinks;
