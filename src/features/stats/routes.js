import AchievementsScreen from './screens/AchievementsScreen';
import AnalyticsScreen from './screens/AnalyticsScreen';
import StatsScreen from './screens/StatsScreen';

export default [
  { name: 'Stats', component: StatsScreen, path: 'stats' },
  { name: 'Achievements', component: AchievementsScreen, path: 'achievements' },
  { name: 'Analytics', component: AnalyticsScreen, path: 'analytics' },
];
