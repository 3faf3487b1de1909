import { generatedApi } from '../../api/generated/endpoints';

export const { useGetUserProfileQuery } = generatedApi.enhanceEndpoints({
  endpoints: { getUserProfile: { providesTags: ['User'] } },
});
