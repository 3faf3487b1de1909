import useAction from '../../api/useAction';
import { useUpdateAccountMutation } from '../auth/api';
import useCurrentUser from '../auth/useCurrentUser';

/**
 * Returns the account and `saveChanges`. The account includes the changes being saved, so that a
 * control responds at once and reverts if the request fails.
 */
const useAccountSettings = () => {
  const user = useCurrentUser();
  const [updateAccount, { isLoading, originalArgs }] = useAction(useUpdateAccountMutation);

  return {
    account: isLoading ? { ...user, ...originalArgs.body } : user,
    saveChanges: (body) => updateAccount({ body }),
  };
};

export default useAccountSettings;
