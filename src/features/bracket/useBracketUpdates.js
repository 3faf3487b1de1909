import { useDispatch } from 'react-redux';

import useSocketInvalidation from '../../api/useSocketInvalidation';
import { useSocketEvent } from '../../services/socketHooks';
import { applyBracketUpdate } from './api';

/** Applies the bracket and group messages of every joined event room to the cache. */
const useBracketUpdates = () => {
  const dispatch = useDispatch();
  useSocketEvent('match:updated', (update) => dispatch(applyBracketUpdate(update)));
  useSocketInvalidation('match:updated', ({ eventId }) => [{ type: 'MatchList', id: eventId }]);
  useSocketInvalidation('bracket:reset', ({ eventId, groupId }) => [
    { type: 'Bracket', id: groupId ?? eventId },
    { type: 'Group', id: eventId },
    { type: 'MatchList', id: eventId },
  ]);
  useSocketInvalidation('groups:updated', ({ eventId }) => [{ type: 'Group', id: eventId }]);
  useSocketInvalidation('schedule:updated', () => ['NextMatch']);
};

export default useBracketUpdates;
