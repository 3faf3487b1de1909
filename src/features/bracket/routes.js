import BracketScreen from './screens/BracketScreen';
import ResultsScreen from './screens/ResultsScreen';

export default [
  { name: 'Bracket', component: BracketScreen, path: 'e/:eventId/bracket' },
  { name: 'Results', component: ResultsScreen, path: 'e/:eventId/results' },
];
