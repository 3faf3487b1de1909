import GroupsScreen from './screens/GroupsScreen';

export default [{ name: 'Groups', component: GroupsScreen, path: 'e/:eventId/groups' }];
