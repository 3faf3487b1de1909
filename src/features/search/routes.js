import SearchScreen from './screens/SearchScreen';

export default [{ name: 'Search', component: SearchScreen, path: 'search' }];
