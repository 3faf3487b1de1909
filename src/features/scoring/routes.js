import ScoreConflictsScreen from './screens/ScoreConflictsScreen';

export default [{ name: 'ScoreConflicts', component: ScoreConflictsScreen, path: 'unsent-scores' }];
