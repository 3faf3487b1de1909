import { generatedApi } from '../../api/generated/endpoints';

export const { useGetDashboardQuery } = generatedApi.enhanceEndpoints({
  endpoints: {
    getDashboard: {
      providesTags: (result, error, { eventId }) => [{ type: 'Dashboard', id: eventId }],
    },
  },
});
