import EditProfileScreen from './screens/EditProfileScreen';
import ProfileScreen from './screens/ProfileScreen';
import UserProfileScreen from './screens/UserProfileScreen';

export default [
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
  { name: 'EditProfile', component: EditProfileScreen, path: 'edit-profile' },
  { name: 'UserProfile', component: UserProfileScreen, path: 'users/:userId' },
];
