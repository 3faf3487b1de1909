import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { selectLanguage } from '../store/preferencesSlice';
import i18n, { findSupportedLanguage } from './index';

/** Applies the selected language, or the device's while none is selected. */
const useLanguageSync = () => {
  const { locale } = useServices();
  const language = useSelector(selectLanguage) ?? findSupportedLanguage(locale.getLanguageTags());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [language]);
};

export default useLanguageSync;
