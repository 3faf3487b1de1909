import { useSelector } from 'react-redux';

import { useSocketConnection, useSocketRoom } from '../services/socketHooks';
import { selectCurrentUserId } from '../store/sessionSlice';

/** Runs the app-wide effects of a signed-in user. It unmounts at sign-out. */
const SessionEffects = () => {
  useSocketConnection();
  useSocketRoom(`user:${useSelector(selectCurrentUserId)}`);
  return null;
};

export default SessionEffects;
