import { NavigationContainer } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import App from '../../App';
import { useGetAccountQuery } from '../../src/features/auth/api';
import { useSocketConnection } from '../../src/services/socketHooks';
import AppProviders from '../../src/store/AppProviders';
import { selectCurrentUser, selectIsSignedIn } from '../../src/store/sessionSlice';
import { createTestEnvironment } from './environment';

/** Renders the whole app. Use `findBy` queries: the first screen appears asynchronously. */
export const renderApp = async (options) => {
  const environment = await createTestEnvironment(options);
  render(<App services={environment.services} />);
  return environment;
};

const SignedInContent = ({ children }) => {
  useSocketConnection();
  useGetAccountQuery();
  return useSelector(selectCurrentUser) && children;
};

const SessionGate = ({ children }) =>
  useSelector(selectIsSignedIn) ? <SignedInContent>{children}</SignedInContent> : children;

/** Renders `element` inside the app's providers, and resolves once it is mounted. */
export const renderWithProviders = async (element, options) => {
  const environment = await createTestEnvironment(options);
  const Wrapper = ({ children }) => (
    <AppProviders services={environment.services}>
      <NavigationContainer>
        <SessionGate>
          <View testID="test-root">{children}</View>
        </SessionGate>
      </NavigationContainer>
    </AppProviders>
  );
  render(element, { wrapper: Wrapper });
  await waitFor(() => screen.getByTestId('test-root', { includeHiddenElements: true }));
  return environment;
};
