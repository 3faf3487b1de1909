import { useDispatch } from 'react-redux';

import { useSocketEvent } from '../../services/socketHooks';
import { applyBracketUpdate, invalidateBrackets } from './api';

/** Applies the bracket messages of every joined event room to the cache. */
const useBracketUpdates = () => {
  const dispatch = useDispatch();
  useSocketEvent('match:updated', (update) => dispatch(applyBracketUpdate(update)));
  useSocketEvent('bracket:reset', ({ eventId, groupId }) =>
    dispatch(invalidateBrackets(groupId ?? eventId)),
  );
};

export default useBracketUpdates;
