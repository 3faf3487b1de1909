import { generatedApi } from '../../api/generated/endpoints';

export const { useDeleteAccountMutation, useGetDeletionPreviewQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: { getDeletionPreview: { providesTags: ['EventList'] } },
  });
