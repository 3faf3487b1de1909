import { useEffect, useState } from 'react';

import useProvisionalBracket from '../scoring/useProvisionalBracket';
import useLiveBracket from './useLiveBracket';

/** Holds the selected group and returns its live bracket with this phone's unsent scores applied. */
const useSelectedBracket = (eventId, initialGroupId) => {
  const [groupId, selectGroup] = useState(initialGroupId);
  const query = useLiveBracket({ eventId, groupId });
  const bracket = useProvisionalBracket(query.currentData);

  useEffect(() => selectGroup(initialGroupId), [initialGroupId]);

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
    // `query.data` is the previous group's while the selected one loads.
    groups: query.data?.groups ?? [],
    groupId: groupId ?? bracket?.groupId,
    selectGroup,
  };
};

export default useSelectedBracket;
