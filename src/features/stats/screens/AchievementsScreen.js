import { useTranslation } from 'react-i18next';

import { QueryState, Row, Screen, ScrollBody, SectionHeader, StatTile } from '../../../components';
import { useGetAchievementsQuery } from '../api';
import BadgeGrid from '../components/BadgeGrid';
import BadgeModal from '../components/BadgeModal';
import FiguresSkeleton from '../components/FiguresSkeleton';
import TitleRow from '../components/TitleRow';
import { formatNumber } from '../figures';

const DISPLAYED_COUNTERS = ['matchesWon', 'hosted', 'participantsHosted'];

/** `badgeCode` opens that badge, as the notification of a newly earned one does. */
const AchievementsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetAchievementsQuery();
  const selectedBadge = query.data?.badges.find(({ code }) => code === route.params?.badgeCode);

  const selectBadge = (badgeCode) => navigation.setParams({ badgeCode });

  const renderSection = (name, badges) =>
    badges.length > 0 && (
      <>
        <SectionHeader title={t(`stats.achievements.sections.${name}`, { total: badges.length })} />
        <BadgeGrid badges={badges} onSelect={selectBadge} />
      </>
    );

  return (
    <Screen title={t('stats.achievements.title')} subtitle={t('stats.achievements.subtitle')}>
      <QueryState query={query} skeleton={<FiguresSkeleton />}>
        {({ counters, badges }) => (
          <ScrollBody onRefresh={query.refetch}>
            <Row wrap>
              {DISPLAYED_COUNTERS.map((name) => (
                <StatTile
                  key={name}
                  label={t(`stats.counters.${name}`)}
                  value={formatNumber(counters[name])}
                />
              ))}
            </Row>
            <TitleRow badges={badges} />
            {renderSection(
              'earned',
              badges.filter((badge) => badge.earnedAt),
            )}
            {renderSection(
              'locked',
              badges.filter((badge) => !badge.earnedAt),
            )}
          </ScrollBody>
        )}
      </QueryState>
      <BadgeModal badge={selectedBadge} onClose={() => selectBadge(undefined)} />
    </Screen>
  );
};

export default AchievementsScreen;
