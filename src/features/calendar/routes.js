import CalendarScreen from './screens/CalendarScreen';

export default [{ name: 'Calendar', component: CalendarScreen, path: 'calendar' }];
