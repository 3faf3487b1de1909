import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Fill, IconButton, Row, Screen, SearchField } from '../../../components';
import { sizes } from '../../../theme';
import { eventList } from '../../events/api';
import { findGame } from '../../events/catalog';
import EventList from '../../events/components/EventList';
import useCatalog from '../../events/useCatalog';
import FilterChips from '../components/FilterChips';
import FilterModal from '../components/FilterModal';
import { buildSearchArgs, countFilters, EMPTY_FILTERS } from '../filters';
import useDebouncedValue from '../useDebouncedValue';

const TYPING_DELAY_MILLISECONDS = 250;
const MAX_SEARCH_TEXT_LENGTH = 100;
const PAGE_SIZE = 20;

const SearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { games } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const searchArgs = buildSearchArgs(
    useDebouncedValue(searchText, TYPING_DELAY_MILLISECONDS),
    filters,
  );
  const events = eventList.useList({ ...searchArgs, limit: PAGE_SIZE });
  const hasCriteria = Object.keys(searchArgs).length > 0;

  const changeFilters = (changes) => setFilters({ ...filters, ...changes });

  const clearSearch = () => {
    setSearchText('');
    setFilters(EMPTY_FILTERS);
  };

  return (
    <Screen
      isTab
      title={t('common.tabs.search')}
      toolbar={
        <>
          <Row>
            <Fill>
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                maxLength={MAX_SEARCH_TEXT_LENGTH}
                placeholder={t('search.placeholder')}
              />
            </Fill>
            <IconButton
              icon="tune-variant"
              label={t('search.filters.title')}
              badgeCount={countFilters(filters)}
              onPress={() => setIsFiltering(true)}
              style={styles.filterButton}
            />
          </Row>
          <FilterChips filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <EventList
        query={events}
        keepsPreviousData
        empty={
          hasCriteria ? (
            <EmptyState
              icon="magnify"
              title={t('search.noResults.title')}
              message={t('search.noResults.message')}
              actionLabel={t('search.noResults.action')}
              onAction={clearSearch}
            />
          ) : (
            <EmptyState
              icon="magnify"
              title={t('search.empty.title')}
              message={t('search.empty.message')}
              actionIcon="plus"
              actionLabel={t('events.createEvent')}
              onAction={() => navigation.navigate('EventEditor')}
            />
          )
        }
      />
      <FilterModal
        filters={filters}
        game={findGame(games, searchText)}
        onChange={changeFilters}
        isVisible={isFiltering}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ filterButton: { width: sizes.input, height: sizes.input } });

export default SearchScreen;
