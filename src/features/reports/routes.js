import MyReportsScreen from './screens/MyReportsScreen';
import ReportFormScreen from './screens/ReportFormScreen';
import ReportsScreen from './screens/ReportsScreen';

export default [
  { name: 'ReportForm', component: ReportFormScreen, path: 'e/:eventId/report' },
  { name: 'Reports', component: ReportsScreen, path: 'e/:eventId/reports' },
  { name: 'MyReports', component: MyReportsScreen, path: 'my-reports' },
];
