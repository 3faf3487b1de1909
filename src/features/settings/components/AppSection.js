import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListRow, ListSection, OptionRow } from '../../../components';
import { LANGUAGES } from '../../../i18n';
import { selectThemePreference, themeSelected } from '../../../store/preferencesSlice';
import useAccountSettings from '../useAccountSettings';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

const AppSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const themePreference = useSelector(selectThemePreference);
  const { account, saveChanges } = useAccountSettings();

  return (
    <ListSection title={t('settings.sections.app')}>
      <OptionRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={account.language}
        onChange={(language) => saveChanges({ language })}
      />
      <OptionRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`settings.themes.${value}`),
        }))}
        value={themePreference}
        onChange={(theme) => dispatch(themeSelected(theme))}
      />
      <ListRow
        icon="bell-outline"
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.subtitle')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListSection>
  );
};

export default AppSection;
