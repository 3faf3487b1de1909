import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

export const {
  useGetAchievementsQuery,
  useGetAnalyticsQuery,
  useGetStatsQuery,
  useSelectTitleMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getStats: { providesTags: ['Stats'] },
    getAchievements: { providesTags: ['Achievement'] },
    getAnalytics: { providesTags: ['Analytics'] },
    selectTitle: { invalidatesTags: (user) => (user ? ['Account', 'User'] : []) },
  },
});

export const matchHistory = createPagedList('listMatchHistory', { providesTags: ['Stats'] });
