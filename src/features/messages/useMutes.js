import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { getDisplayName } from '../../utils/displayName';
import { useListMutedUsersQuery, useMuteUserMutation, useUnmuteUserMutation } from './api';

/** Returns the muted users' query and IDs, and a builder of the ActionSheet action for a user. */
const useMutes = () => {
  const { t } = useTranslation();
  const query = useListMutedUsersQuery();
  const [muteUser] = useAction(useMuteUserMutation, { successMessage: t('messages.mute.muted') });
  const [unmuteUser] = useAction(useUnmuteUserMutation, {
    successMessage: t('messages.mute.unmuted'),
  });
  const mutedUserIds = useMemo(
    () => new Set(query.data?.items.map((user) => user.id)),
    [query.data],
  );

  const buildMuteAction = (user) => {
    const name = getDisplayName(user, t);
    return mutedUserIds.has(user.id)
      ? {
          label: t('messages.mute.unmuteUser', { name }),
          icon: 'volume-high',
          onPress: () => unmuteUser({ userId: user.id }),
        }
      : {
          label: t('messages.mute.muteUser', { name }),
          description: t('messages.mute.description'),
          icon: 'volume-off',
          onPress: () => muteUser({ userId: user.id }),
        };
  };

  return { query, mutedUserIds, buildMuteAction };
};

export default useMutes;
