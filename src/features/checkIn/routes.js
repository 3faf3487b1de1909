import CheckInScreen from './screens/CheckInScreen';
import TicketScreen from './screens/TicketScreen';

export default [
  { name: 'CheckIn', component: CheckInScreen, path: 'e/:eventId/check-in' },
  { name: 'Ticket', component: TicketScreen, path: 'e/:eventId/ticket' },
];
