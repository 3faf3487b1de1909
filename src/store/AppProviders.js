import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { OverlayProvider } from '../components';
import useLanguageSync from '../i18n/useLanguageSync';
import { ServicesContext, useServices } from '../services/ServicesContext';
import { createRuntime } from './createRuntime';
import { selectThemePreference } from './preferencesSlice';
import { RuntimeContext } from './RuntimeContext';
import { ThemeProvider } from '../theme';

const InterfaceProviders = ({ children }) => {
  const themePreference = useSelector(selectThemePreference);
  const { appearance } = useServices();
  useLanguageSync();

  useEffect(() => {
    appearance.setTheme(themePreference);
  }, [appearance, themePreference]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <OverlayProvider>{children}</OverlayProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

/** Provides the services, the store and the theme. Renders nothing until the state is restored. */
const AppProviders = ({ services, children }) => {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => runtime.subscribeToDevice(), [runtime]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <PersistGate persistor={runtime.persistor} onBeforeLift={runtime.restoreSession}>
            <InterfaceProviders>{children}</InterfaceProviders>
          </PersistGate>
        </Provider>
      </RuntimeContext>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default AppProviders;
