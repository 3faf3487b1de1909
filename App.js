import ErrorBoundary from './src/navigation/ErrorBoundary';
import LinkListener from './src/navigation/LinkListener';
import RootNavigator from './src/navigation/RootNavigator';
import AppProviders from './src/store/AppProviders';

/** `services` holds the server's address and one adapter per device capability. */
const App = ({ services }) => (
  <AppProviders services={services}>
    <LinkListener />
    <ErrorBoundary onError={services.crashReports.reportError}>
      <RootNavigator />
    </ErrorBoundary>
  </AppProviders>
);

export default App;
