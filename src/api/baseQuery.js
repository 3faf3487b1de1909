import { selectIsOnline } from '../store/connectionSlice';
import { selectIsSignedIn } from '../store/sessionSlice';
import { ApiError } from './httpClient';

const OFFLINE_ERROR = { status: null, code: 'offline', message: 'The device is offline.' };

export const baseQuery = async (request, { getState, signal, extra }) => {
  if (!selectIsOnline(getState())) {
    return { error: OFFLINE_ERROR };
  }
  const sendRequest = selectIsSignedIn(getState())
    ? extra.session.sendAuthorizedRequest
    : extra.sendRequest;
  try {
    return { data: await sendRequest({ ...request, signal }) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: error.details };
    }
    throw error;
  }
};
