import MutedUsersScreen from './screens/MutedUsersScreen';
import RoomScreen from './screens/RoomScreen';
import ThreadScreen from './screens/ThreadScreen';
import ThreadsScreen from './screens/ThreadsScreen';

export default [
  { name: 'Threads', component: ThreadsScreen, path: 'messages' },
  { name: 'Thread', component: ThreadScreen, path: 'thread' },
  { name: 'Room', component: RoomScreen, path: 'e/:eventId/room' },
  { name: 'MutedUsers', component: MutedUsersScreen, path: 'muted-users' },
];
