import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  getVisibleData,
  QueryState,
  Screen,
  ScrollBody,
  SkeletonBlock,
  SkeletonList,
  Stack,
  Tabs,
} from '../../../components';
import { spacing } from '../../../theme';
import BracketSummary from '../../bracket/components/BracketSummary';
import EntrantList from '../../entries/components/EntrantList';
import DetailCover, { COVER_HEIGHT } from '../components/detail/DetailCover';
import DetailFooter from '../components/detail/DetailFooter';
import DetailTopBar from '../components/detail/DetailTopBar';
import OverviewTab from '../components/detail/OverviewTab';
import RulesTab from '../components/detail/RulesTab';
import useLiveEvent from '../useLiveEvent';

const TAB_COMPONENTS = {
  overview: OverviewTab,
  rules: RulesTab,
  players: EntrantList,
  bracket: BracketSummary,
};
/** The scroll offset at which the cover's text reaches the top bar. */
const COLLAPSE_OFFSET = 56;

const BRACKET_TAB_NAMES = { meetup: 'tables', league: 'standings', swiss: 'standings' };

const getTabLabel = (tab, event, t) =>
  t(`events.detail.tabs.${(tab === 'bracket' && BRACKET_TAB_NAMES[event.format]) || tab}`);

const DetailSkeleton = () => (
  <Stack gap="lg" style={styles.skeleton}>
    <SkeletonBlock height={COVER_HEIGHT} />
    <SkeletonList variant="row" count={2} />
    <SkeletonList variant="block" count={2} height={80} />
  </Stack>
);

const EventDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useLiveEvent(route.params.eventId);
  const event = getVisibleData(query);
  const [selectedTab, setSelectedTab] = useState('overview');
  const [isCollapsed, setIsCollapsed] = useState(false);

  if (!event) {
    return (
      <Screen>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const hasTabs = event.role !== 'preview';
  const TabContent = hasTabs ? TAB_COMPONENTS[selectedTab] : OverviewTab;
  const tabOptions = Object.keys(TAB_COMPONENTS).map((tab) => ({
    value: tab,
    label: getTabLabel(tab, event, t),
  }));

  const handleScroll = ({ nativeEvent }) =>
    setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);

  return (
    <Screen isEdgeToEdge header={null} footer={<DetailFooter event={event} />}>
      <DetailTopBar event={event} isCollapsed={isCollapsed} />
      <ScrollBody
        onRefresh={query.refetch}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentStyle={styles.scrollContent}
      >
        <DetailCover event={event} />
        {hasTabs && <Tabs options={tabOptions} value={selectedTab} onChange={setSelectedTab} />}
        <Stack gap="lg" style={styles.tabContent}>
          <TabContent event={event} onSelectTab={setSelectedTab} />
        </Stack>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  scrollContent: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  tabContent: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});

export default EventDetailScreen;
