import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

export const {
  useGetAchievementsQuery,
  useGetAnalyticsQuery,
  useGetStatsQuery,
  useSelectTitleMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    // Placings and totals change when an event completes, reopens or is cancelled.
    getStats: { providesTags: ['Stats', 'EventList'] },
    getAchievements: { providesTags: ['Achievement'] },
    getAnalytics: { providesTags: ['Analytics', 'EventList'] },
    selectTitle: { invalidatesTags: (user) => (user ? ['Account', 'User'] : []) },
  },
});

export const matchHistory = createPagedList('listMatchHistory', {
  providesTags: ['Stats', 'EventList'],
});
