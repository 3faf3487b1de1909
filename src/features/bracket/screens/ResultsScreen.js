import { useTranslation } from 'react-i18next';

import useDownload from '../../../api/useDownload';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SectionLabel,
  SkeletonBlock,
  SkeletonList,
  Stack,
} from '../../../components';
import useEventRole from '../../events/useEventRole';
import useLiveEvent from '../../events/useLiveEvent';
import { useCreateResultsExportMutation, useListPlacingsQuery } from '../api';
import ChampionBanner from '../components/results/ChampionBanner';
import PlacingRow from '../components/results/PlacingRow';
import Podium from '../components/results/Podium';
import { findChampion } from '../placings';
import useShareResults from '../useShareResults';

const ResultsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useLiveEvent(eventId).currentData;
  const { userId, isOrganizer } = useEventRole(event);
  const query = useListPlacingsQuery({ eventId });
  const placings = query.currentData?.items ?? [];
  const shareResults = useShareResults(event, placings);
  const [exportResults, { isLoading: isExporting }] = useDownload(useCreateResultsExportMutation);
  const hasResults = Boolean(event) && placings.length > 0;

  const header = placings.length > 0 && (
    <Stack gap="xl">
      {findChampion(placings) && (
        <>
          <ChampionBanner placings={placings} />
          <Podium placings={placings} />
        </>
      )}
      <SectionLabel>{t('bracket.results.placings')}</SectionLabel>
    </Stack>
  );

  return (
    <Screen
      title={t('bracket.results.title')}
      subtitle={event?.title}
      actions={
        hasResults &&
        isOrganizer && (
          <IconButton
            icon="tray-arrow-down"
            label={t('bracket.menu.export')}
            disabled={isExporting}
            onPress={() => exportResults({ eventId })}
          />
        )
      }
      footer={
        hasResults && (
          <Button icon="share-variant" label={t('bracket.results.share')} onPress={shareResults} />
        )
      }
    >
      <PagedList
        query={query}
        gap="sm"
        header={header}
        keyExtractor={({ competitor }) => competitor.entryId}
        renderItem={({ item }) => (
          <PlacingRow {...item} isOwn={item.competitor.userIds.includes(userId)} />
        )}
        skeleton={
          <Stack>
            <SkeletonBlock height={60} />
            <SkeletonList variant="tile" height={200} />
            <SkeletonList count={5} />
          </Stack>
        }
        empty={
          <EmptyState
            icon="podium"
            title={t('bracket.results.emptyTitle')}
            message={t('bracket.results.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default ResultsScreen;
