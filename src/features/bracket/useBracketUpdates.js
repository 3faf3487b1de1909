import { useDispatch } from 'react-redux';

import { useSocketEvent } from '../../services/socketHooks';
import { applyBracketUpdate, bracketApi, invalidateBrackets } from './api';

/** Applies the bracket messages of every joined event room to the cache. */
const useBracketUpdates = () => {
  const dispatch = useDispatch();
  useSocketEvent('match:updated', (update) => dispatch(applyBracketUpdate(update)));
  useSocketEvent('bracket:reset', ({ eventId, groupId }) =>
    dispatch(invalidateBrackets(groupId ?? eventId)),
  );
  useSocketEvent('schedule:updated', () => dispatch(bracketApi.util.invalidateTags(['NextMatch'])));
};

export default useBracketUpdates;
