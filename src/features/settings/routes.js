import DeleteAccountScreen from './screens/DeleteAccountScreen';
import NotificationSettingsScreen from './screens/NotificationSettingsScreen';
import PlayerDetailsScreen from './screens/PlayerDetailsScreen';
import SettingsScreen from './screens/SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
  { name: 'PlayerDetails', component: PlayerDetailsScreen, path: 'settings/player-details' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/delete-account' },
];
