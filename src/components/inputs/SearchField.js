import { useTranslation } from 'react-i18next';
import IconButton from '../basics/IconButton';
import TextField from './TextField';

const SearchField = ({ value, onChangeText, placeholder, label = placeholder, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label ?? t('common.actions.search')}
      isLabelHidden
      placeholder={placeholder ?? t('common.actions.search')}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
};

export default SearchField;
