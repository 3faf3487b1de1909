import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import HostedEventsSync from '../features/scoring/components/HostedEventsSync';
import { linking, navigateToPath } from './linking';
import { navigationRef } from './navigationRef';
import { attachPathHandler } from './openPath';
import { stackRoutes } from './routes';
import SessionEffects from './SessionEffects';
import TabNavigator from './TabNavigator';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

const MainNavigator = () => {
  const navigationTheme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => (isReady ? attachPathHandler(navigateToPath) : undefined), [isReady]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <SessionEffects />
      <HostedEventsSync />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default MainNavigator;
