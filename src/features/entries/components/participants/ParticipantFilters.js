import { useTranslation } from 'react-i18next';

import { ChipGroup, SearchField } from '../../../../components';
import { ENTRY_FILTERS } from '../../entryRules';

const ParticipantFilters = ({
  entries,
  filter,
  searchText,
  onChangeFilter,
  onChangeSearchText,
}) => {
  const { t } = useTranslation();
  const options = Object.entries(ENTRY_FILTERS).map(([value, matchesFilter]) => ({
    value,
    label: t(`entries.filters.${value}`),
    count: entries.filter(matchesFilter).length || undefined,
  }));

  return (
    <>
      <SearchField
        placeholder={t('entries.searchByName')}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      <ChipGroup
        isScrollable
        label={t('entries.participants.filter')}
        options={options}
        value={filter}
        onChange={onChangeFilter}
      />
    </>
  );
};

export default ParticipantFilters;
