import DashboardScreen from './screens/DashboardScreen';

export default [{ name: 'Dashboard', component: DashboardScreen, path: 'e/:eventId/dashboard' }];
