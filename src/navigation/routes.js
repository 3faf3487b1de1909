import bracketRoutes from '../features/bracket/routes';
import calendarRoutes from '../features/calendar/routes';
import checkInRoutes from '../features/checkIn/routes';
import dashboardRoutes from '../features/dashboard/routes';
import editorRoutes from '../features/editor/routes';
import entriesRoutes from '../features/entries/routes';
import eventsRoutes from '../features/events/routes';
import groupsRoutes from '../features/groups/routes';
import messagesRoutes from '../features/messages/routes';
import notificationsRoutes from '../features/notifications/routes';
import profileRoutes from '../features/profile/routes';
import reportsRoutes from '../features/reports/routes';
import scoringRoutes from '../features/scoring/routes';
import searchRoutes from '../features/search/routes';
import settingsRoutes from '../features/settings/routes';
import statsRoutes from '../features/stats/routes';
import teamsRoutes from '../features/teams/routes';

/** Tab routes in display order. */
const TABS = [
  { name: 'Home', iconName: 'home-variant', titleKey: 'common.tabs.home' },
  { name: 'Search', iconName: 'magnify', titleKey: 'common.tabs.search' },
  { name: 'MyEvents', iconName: 'trophy', titleKey: 'common.tabs.myEvents' },
  { name: 'Calendar', iconName: 'calendar-month', titleKey: 'common.tabs.calendar' },
  { name: 'Profile', iconName: 'account-circle', titleKey: 'common.tabs.profile' },
];

const featureRoutes = [
  ...bracketRoutes,
  ...calendarRoutes,
  ...checkInRoutes,
  ...dashboardRoutes,
  ...editorRoutes,
  ...entriesRoutes,
  ...eventsRoutes,
  ...groupsRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...profileRoutes,
  ...reportsRoutes,
  ...scoringRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...statsRoutes,
  ...teamsRoutes,
];

export const tabRoutes = TABS.flatMap((tab) =>
  featureRoutes.filter((route) => route.name === tab.name).map((route) => ({ ...tab, ...route })),
);

export const stackRoutes = featureRoutes.filter(
  (route) => !TABS.some((tab) => tab.name === route.name),
);
