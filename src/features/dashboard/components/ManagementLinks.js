import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionLabel, Stack } from '../../../components';
import { spacing } from '../../../theme';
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
  const hasGroupingCard = hasGroups && nextStep !== 'finish_groups';
  const groupingName = event.format === 'meetup' ? 'tables' : 'groups';

  const links = [
    isTeamEvent(event) && {
      name: 'teams',
      icon: 'account-multiple-outline',
      route: ['Teams', eventParams],
    },
    !hasGroups &&
      !event.isGenerated && {
        name: groupingName,
        icon: 'view-grid-outline',
        route: ['Groups', eventParams],
        value: t('dashboard.noGroups'),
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
    <Stack gap="sm" style={styles.section}>
      <SectionLabel>{t('dashboard.manage')}</SectionLabel>
      {hasGroupingCard && (
        <ProgressCard
          title={t(`dashboard.links.${groupingName}`)}
          caption={t('dashboard.steps.finish_groups.caption', grouping)}
          progress={grouping}
          onPress={() => navigation.navigate('Groups', eventParams)}
        />
      )}
      <ListGroup>{links.filter(Boolean).map(renderLink)}</ListGroup>
    </Stack>
  );
};

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });

export default ManagementLinks;
