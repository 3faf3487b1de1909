import BlockedUsersScreen from './screens/BlockedUsersScreen';
import ParticipantsScreen from './screens/ParticipantsScreen';

export default [
  { name: 'Participants', component: ParticipantsScreen, path: 'e/:eventId/participants' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked-users' },
];
