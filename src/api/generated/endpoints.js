// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({
      query: () => ({ url: `/health` }),
    }),
    listNotifications: build.query({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getUnreadNotificationCount: build.query({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    markNotificationsRead: build.mutation({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listCalendarEvents: build.query({
      query: (queryArg) => ({
        url: `/account/calendar`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          minEndAt: queryArg.minEndAt,
          maxStartAt: queryArg.maxStartAt,
        },
      }),
    }),
    createCalendarLink: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/calendar-link`,
        method: 'POST',
      }),
    }),
    downloadCalendarFile: build.query({
      query: (queryArg) => ({
        url: `/calendar-files/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    getSignInOptions: build.query({
      query: () => ({ url: `/auth/options` }),
    }),
    signInWithEmail: build.mutation({
      query: (queryArg) => ({
        url: `/auth/email`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    startProviderSignIn: build.mutation({
      query: (queryArg) => ({
        url: `/auth/idp/attempts`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    handleProviderCallback: build.query({
      query: (queryArg) => ({
        url: `/auth/idp/callback`,
        params: {
          state: queryArg.state,
          code: queryArg.code,
        },
      }),
    }),
    signInWithProvider: build.mutation({
      query: (queryArg) => ({
        url: `/auth/idp`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshTokens: build.mutation({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    signOut: build.mutation({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getAccount: build.query({
      query: () => ({ url: `/account` }),
    }),
    updateAccount: build.mutation({
      query: (queryArg) => ({
        url: `/account`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    uploadAvatar: build.mutation({
      query: (queryArg) => ({
        url: `/account/avatar`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteAvatar: build.mutation({
      query: () => ({ url: `/account/avatar`, method: 'DELETE' }),
    }),
    getAvatar: build.query({
      query: (queryArg) => ({
        url: `/avatars/${encodeURIComponent(String(queryArg.filename))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useLazyGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useListCalendarEventsQuery,
  useLazyListCalendarEventsQuery,
  useCreateCalendarLinkMutation,
  useDownloadCalendarFileQuery,
  useLazyDownloadCalendarFileQuery,
  useGetSignInOptionsQuery,
  useLazyGetSignInOptionsQuery,
  useSignInWithEmailMutation,
  useStartProviderSignInMutation,
  useHandleProviderCallbackQuery,
  useLazyHandleProviderCallbackQuery,
  useSignInWithProviderMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useGetAvatarQuery,
  useLazyGetAvatarQuery,
} = injectedRtkApi;
