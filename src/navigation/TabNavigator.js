import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';
import { tabRoutes } from './routes';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabRoutes.map(({ name, component, iconName, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), tabBarIconName: iconName }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
