import auth from './auth.json';
import bracket from './bracket.json';
import calendar from './calendar.json';
import checkIn from './checkIn.json';
import common from './common.json';
import components from './components.json';
import dashboard from './dashboard.json';
import editor from './editor.json';
import entries from './entries.json';
import events from './events.json';
import groups from './groups.json';
import messages from './messages.json';
import notifications from './notifications.json';
import profile from './profile.json';
import reports from './reports.json';
import scoring from './scoring.json';
import search from './search.json';
import settings from './settings.json';
import stats from './stats.json';
import teams from './teams.json';

export default {
  auth,
  bracket,
  calendar,
  checkIn,
  common,
  components,
  dashboard,
  editor,
  entries,
  events,
  groups,
  messages,
  notifications,
  profile,
  reports,
  scoring,
  search,
  settings,
  stats,
  teams,
};
