import { generatedApi } from '../../api/generated/endpoints';
import { selectCurrentUserId, userReceived } from '../../store/sessionSlice';

/** Options of an endpoint that responds with the account. */
const ACCOUNT_RESPONSE = {
  onQueryStarted: async (args, { dispatch, getState, queryFulfilled }) => {
    // A failure is handled by the caller of the endpoint.
    const { data: user } = await queryFulfilled.catch(() => ({}));
    if (user && user.id === selectCurrentUserId(getState())) {
      dispatch(userReceived(user));
    }
  },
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
