import { useEffect, useState } from 'react';

import useProvisionalBracket from '../scoring/useProvisionalBracket';
import { useGetNextMatchesQuery, useListPlacingsQuery } from './api';
import useLiveBracket from './useLiveBracket';

/**
 * Holds the selected group and returns its live bracket with this phone's unsent scores applied.
 * The selection starts at `initialGroupId`, else at the group of the user's next match, else at
 * the playoff of a completed event.
 */
const useSelectedBracket = (eventId, initialGroupId) => {
  const [groupId, selectGroup] = useState(initialGroupId);
  const query = useLiveBracket({ eventId, groupId });
  // Selecting only IDs spares the whole bracket a render at the start and end of each refetch.
  const nextMatch = useGetNextMatchesQuery(undefined, {
    selectFromResult: ({ data }) => {
      const match = data?.items.find((item) => item.match.eventId === eventId)?.match;
      return { id: match?.id, groupId: match?.groupId };
    },
  });
  const placings = useListPlacingsQuery({ eventId }).currentData?.items ?? [];
  // `query.data` is the previous group's while the selected one loads.
  const groups = query.data?.groups ?? [];
  const playoffId = groups.find(({ kind }) => kind === 'playoff')?.id;
  const defaultGroupId = placings.length > 0 ? playoffId : nextMatch.groupId;
  const bracket = useProvisionalBracket(query.currentData);

  useEffect(() => selectGroup(initialGroupId), [initialGroupId]);
  useEffect(() => selectGroup((selectedId) => selectedId ?? defaultGroupId), [defaultGroupId]);

  // Generating again can remove the selected group.
  const isGroupMissing = Boolean(groupId) && query.error?.status === 404;
  useEffect(() => {
    if (isGroupMissing) {
      selectGroup(undefined);
    }
  }, [isGroupMissing]);

  return {
    query,
    bracket,
    groups,
    placings,
    groupId: groupId ?? bracket?.groupId,
    selectGroup,
    nextMatch: nextMatch.id ? nextMatch : undefined,
  };
};

export default useSelectedBracket;
