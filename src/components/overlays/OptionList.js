import { useState } from 'react';
import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { includesSearchText } from '../../utils/searchText';
import Icon from '../basics/Icon';
import { Fill } from '../basics/layout';
import ListRow from '../basics/ListRow';
import SearchField from '../inputs/SearchField';
import EmptyState from '../states/EmptyState';

const getOptionKey = (option) => String(option.value);

const OptionList = ({ options, value, onSelect, isSearchable }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const renderOption = (option) => (
    <ListRow
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.leading}
      hasChevron={false}
      trailing={option.value === value && <Icon name="check-circle" color="brandText" />}
      onPress={() => onSelect(option.value)}
    />
  );

  if (!isSearchable) {
    return (
      <View role="radiogroup">
        {options.map((option) => (
          <View key={getOptionKey(option)}>{renderOption(option)}</View>
        ))}
      </View>
    );
  }
  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <Fill role="radiogroup">
        <FlashList
          data={options.filter((option) => includesSearchText(option.label, searchText))}
          keyExtractor={getOptionKey}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState isCompact icon="magnify" title={t('components.noResults')} />
          }
        />
      </Fill>
    </>
  );
};

export default OptionList;
