import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton, QueryState, Screen, ScrollBody } from '../../../components';
import { spacing } from '../../../theme';
import EventActionsModal from '../../events/components/EventActionsModal';
import OrganizerOnlyScreen from '../../events/components/OrganizerOnlyScreen';
import { getEventTitle } from '../../events/labels';
import ScoreQueueBanner from '../../scoring/components/ScoreQueueBanner';
import { useGetDashboardQuery } from '../api';
import CounterRow from '../components/CounterRow';
import DashboardSkeleton from '../components/DashboardSkeleton';
import EntryTrendCard from '../components/EntryTrendCard';
import ManagementLinks from '../components/ManagementLinks';
import NextStepCard from '../components/NextStepCard';
import PendingQueue from '../components/PendingQueue';
import ShortcutRow from '../components/ShortcutRow';
import selectUnsentResultCount from '../selectUnsentResultCount';

const addFinishedMatches = ({ progress, ...dashboard }, count) => ({
  ...dashboard,
  progress: {
    ...progress,
    // The server may already have counted a score whose acknowledgement was lost.
    finishedMatchCount: Math.min(progress.finishedMatchCount + count, progress.matchCount),
  },
});

const Dashboard = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetDashboardQuery({ eventId: event.id });
  const unsentResultCount = useSelector((state) => selectUnsentResultCount(state, event.id));
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const renderDashboard = (dashboard) => (
    <ScrollBody onRefresh={query.refetch} contentStyle={styles.content}>
      <CounterRow eventId={event.id} counters={dashboard.counters} />
      <EntryTrendCard trend={dashboard.trend} today={dashboard.today} />
      <NextStepCard event={event} dashboard={dashboard} />
      <ShortcutRow event={event} dashboard={dashboard} />
      <PendingQueue event={event} dashboard={dashboard} />
      <ManagementLinks event={event} dashboard={dashboard} />
    </ScrollBody>
  );

  return (
    <Screen
      title={t('dashboard.title')}
      subtitle={getEventTitle(event)}
      bannerComponent={ScoreQueueBanner}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('dashboard.eventActions')}
          onPress={() => setIsMenuVisible(true)}
        />
      }
    >
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => renderDashboard(addFinishedMatches(dashboard, unsentResultCount))}
      </QueryState>
      <EventActionsModal
        event={event}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={() => navigation.popTo('Tabs', { screen: 'MyEvents' })}
      />
    </Screen>
  );
};

const DashboardScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <OrganizerOnlyScreen
      eventId={route.params.eventId}
      title={t('dashboard.title')}
      skeleton={<DashboardSkeleton />}
    >
      {(event) => <Dashboard event={event} />}
    </OrganizerOnlyScreen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.md } });

export default DashboardScreen;
