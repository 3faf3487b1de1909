import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, Screen, SegmentedControl } from '../../../components';
import { formatBadgeCount } from '../../../utils/text';
import NextMatchCard from '../../bracket/components/NextMatchCard';
import RunningEventList from '../../scoring/components/RunningEventList';
import ScoreQueueBanner from '../../scoring/components/ScoreQueueBanner';
import { eventList, useGetEventCountsQuery } from '../api';
import EventList from '../components/EventList';
import HomeHeader from '../components/HomeHeader';

const STATUSES_BY_TAB = { ongoing: 'ongoing', upcoming: 'published' };
const PAGE_SIZE = 20;

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('upcoming');
  const events = eventList.useList({ status: STATUSES_BY_TAB[tab], limit: PAGE_SIZE });
  const counts = useGetEventCountsQuery();
  const hasAnyEvent = counts.data?.ongoing + counts.data?.upcoming > 0;
  const emptyKind = hasAnyEvent ? tab : 'all';
  const tabOptions = Object.keys(STATUSES_BY_TAB).map((value) => ({
    value,
    label: t(`events.home.tabs.${value}`),
    count: formatBadgeCount(counts.data?.[value]) || undefined,
  }));

  const openEditor = () => navigation.navigate('EventEditor');
  const refreshEvents = () => Promise.all([events.refetch(), counts.refetch()]);

  return (
    <Screen
      isTab
      bannerComponent={ScoreQueueBanner}
      header={<HomeHeader />}
      floating={
        events.items.length > 0 && (
          <FloatingButton icon="plus" label={t('events.createEvent')} onPress={openEditor} />
        )
      }
    >
      <EventList
        query={events}
        onRefresh={refreshEvents}
        header={
          <>
            <NextMatchCard />
            <RunningEventList />
            <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
          </>
        }
        empty={
          <EmptyState
            icon="trophy"
            title={t(`events.home.empty.${emptyKind}.title`)}
            message={t(`events.home.empty.${emptyKind}.message`)}
            actionIcon="plus"
            actionLabel={t('events.create')}
            onAction={openEditor}
          />
        }
      />
    </Screen>
  );
};

export default HomeScreen;
