import TeamsScreen from './screens/TeamsScreen';

export default [{ name: 'Teams', component: TeamsScreen, path: 'e/:eventId/teams' }];
