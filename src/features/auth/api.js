import { createResponseHandler } from '../../api/createResponseHandler';
import { generatedApi } from '../../api/generated/endpoints';
import { selectCurrentUserId, userReceived } from '../../store/sessionSlice';

/** Options of an endpoint that responds with the account. */
const ACCOUNT_RESPONSE = {
  onQueryStarted: createResponseHandler((user, { dispatch, getState }) => {
    if (user.id === selectCurrentUserId(getState())) {
      dispatch(userReceived(user));
    }
  }),
};

const PROFILE_WRITE = { ...ACCOUNT_RESPONSE, invalidatesTags: (user) => (user ? ['User'] : []) };

export const {
  useDeleteAvatarMutation,
  useGetAccountQuery,
  useGetSignInOptionsQuery,
  useSignInWithEmailMutation,
  useSignInWithProviderMutation,
  useStartProviderSignInMutation,
  useUpdateAccountMutation,
  useUploadAvatarMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { ...ACCOUNT_RESPONSE, providesTags: ['Account'] },
    updateAccount: PROFILE_WRITE,
    uploadAvatar: PROFILE_WRITE,
    deleteAvatar: PROFILE_WRITE,
  },
});
