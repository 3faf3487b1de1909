import MatchesScreen from './screens/MatchesScreen';
import ScoreConflictsScreen from './screens/ScoreConflictsScreen';

export default [
  { name: 'Matches', component: MatchesScreen, path: 'e/:eventId/matches' },
  { name: 'ScoreConflicts', component: ScoreConflictsScreen, path: 'unsent-scores' },
];
