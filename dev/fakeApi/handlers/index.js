import auth from './auth';
import messages from './messages';
import notifications from './notifications';

export default {
  ...auth,
  ...messages,
  ...notifications,
};
