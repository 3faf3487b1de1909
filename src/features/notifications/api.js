import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

export const { useGetUnreadNotificationCountQuery, useMarkNotificationsReadMutation } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      getUnreadNotificationCount: { providesTags: ['Notification'] },
      markNotificationsRead: { invalidatesTags: ['Notification'] },
    },
  });

export const notificationList = createPagedList('listNotifications', {
  providesTags: ['Notification'],
});

// As a query, the OS permission is shared by all components and read again at each resume.
export const { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } =
  generatedApi.enhanceEndpoints({ addTagTypes: ['NotificationPermission'] }).injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      getNotificationPermission: build.query({
        queryFn: async (_args, { extra: { services } }) => ({
          data: {
            status: await services.notifications.getPermission(),
            canScheduleExactly: await services.notifications.canScheduleExactly(),
          },
        }),
        providesTags: ['NotificationPermission'],
      }),
      requestNotificationPermission: build.mutation({
        queryFn: async (_args, { extra: { services } }) => ({
          data: await services.notifications.requestPermission(),
        }),
        invalidatesTags: ['NotificationPermission'],
      }),
    }),
  });
