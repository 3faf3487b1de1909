import NotificationsScreen from './screens/NotificationsScreen';

export default [{ name: 'Notifications', component: NotificationsScreen, path: 'notifications' }];
