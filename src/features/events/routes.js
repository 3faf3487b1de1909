import EventDetailScreen from './screens/EventDetailScreen';
import HomeScreen from './screens/HomeScreen';
import MyEventsScreen from './screens/MyEventsScreen';
import OrganizersScreen from './screens/OrganizersScreen';
import StreamScreen from './screens/StreamScreen';
import TemplatesScreen from './screens/TemplatesScreen';

export default [
  { name: 'Home', component: HomeScreen, path: '' },
  { name: 'MyEvents', component: MyEventsScreen, path: 'my-events' },
  { name: 'EventDetail', component: EventDetailScreen, path: 'e/:eventId' },
  { name: 'Organizers', component: OrganizersScreen, path: 'e/:eventId/organizers' },
  { name: 'Templates', component: TemplatesScreen, path: 'templates' },
  // No path: a link from outside must not be able to open an arbitrary page inside the app.
  { name: 'Stream', component: StreamScreen },
];
