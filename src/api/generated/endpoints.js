// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({
      query: () => ({ url: `/health` }),
    }),
    getCatalog: build.query({
      query: () => ({ url: `/catalog` }),
    }),
    listEvents: build.query({
      query: (queryArg) => ({
        url: `/events`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          searchText: queryArg.searchText,
          status: queryArg.status,
          minStartAt: queryArg.minStartAt,
          maxStartAt: queryArg.maxStartAt,
          requiresRank: queryArg.requiresRank,
          minRank: queryArg.minRank,
          region: queryArg.region,
          platform: queryArg.platform,
          isTeam: queryArg.isTeam,
        },
      }),
    }),
    createEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getEventCounts: build.query({
      query: () => ({ url: `/event-counts` }),
    }),
    listMyEvents: build.query({
      query: (queryArg) => ({
        url: `/account/events`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          relation: queryArg.relation,
        },
      }),
    }),
    getEvent: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
      }),
    }),
    updateEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        method: 'DELETE',
      }),
    }),
    publishEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/publish`,
        method: 'POST',
      }),
    }),
    cancelEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/cancel`,
        method: 'POST',
      }),
    }),
    completeEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/complete`,
        method: 'POST',
      }),
    }),
    stopSeries: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/series`,
        method: 'DELETE',
      }),
    }),
    addOrganizer: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/organizers`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    removeOrganizer: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/organizers/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    createOrganizerInvitation: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/organizer-invitations`,
        method: 'POST',
      }),
    }),
    acceptOrganizerInvitation: build.mutation({
      query: (queryArg) => ({
        url: `/organizer-invitations/accept`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listTemplates: build.query({
      query: () => ({ url: `/templates` }),
    }),
    createTemplate: build.mutation({
      query: (queryArg) => ({
        url: `/templates`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getTemplate: build.query({
      query: (queryArg) => ({
        url: `/templates/${encodeURIComponent(String(queryArg.templateId))}`,
      }),
    }),
    deleteTemplate: build.mutation({
      query: (queryArg) => ({
        url: `/templates/${encodeURIComponent(String(queryArg.templateId))}`,
        method: 'DELETE',
      }),
    }),
    getSharePage: build.query({
      query: (queryArg) => ({
        url: `/e/${encodeURIComponent(String(queryArg.eventId))}`,
      }),
    }),
    getCoverImage: build.query({
      query: (queryArg) => ({
        url: `/covers/${encodeURIComponent(String(queryArg.genre))}.png`,
      }),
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
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/calendar/export`,
        method: 'POST',
      }),
    }),
    downloadCalendarFile: build.query({
      query: (queryArg) => ({
        url: `/downloads/calendar/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    applyToEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/entries`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listEntries: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/entries`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          status: queryArg.status,
          searchText: queryArg.searchText,
          checkedIn: queryArg.checkedIn,
        },
      }),
    }),
    decideEntries: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/entries`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    addGuests: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/guests`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getParticipation: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/participation`,
      }),
    }),
    getEntry: build.query({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}`,
      }),
    }),
    updateEntry: build.mutation({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listTeams: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/teams`,
      }),
    }),
    createTeam: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/teams`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    renameTeam: build.mutation({
      query: (queryArg) => ({
        url: `/teams/${encodeURIComponent(String(queryArg.teamId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    setEntryTeam: build.mutation({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}/team`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    clearEntryTeam: build.mutation({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}/team`,
        method: 'DELETE',
      }),
    }),
    checkInEntrant: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/check-ins`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    checkInOnline: build.mutation({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}/check-in`,
        method: 'POST',
      }),
    }),
    undoCheckIn: build.mutation({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}/check-in`,
        method: 'DELETE',
      }),
    }),
    listTickets: build.query({
      query: () => ({ url: `/account/tickets` }),
    }),
    listBlocks: build.query({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createBlock: build.mutation({
      query: (queryArg) => ({
        url: `/blocks`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteBlock: build.mutation({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.blockedUserId))}`,
        method: 'DELETE',
      }),
    }),
    getDashboard: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/dashboard`,
      }),
    }),
    createEntriesExport: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/entries/export`,
        method: 'POST',
      }),
    }),
    downloadEntriesExport: build.query({
      query: (queryArg) => ({
        url: `/downloads/entrants/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    listGroups: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/groups`,
      }),
    }),
    splitGroups: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/groups`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteGroups: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/groups`,
        method: 'DELETE',
      }),
    }),
    moveGroupMember: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/groups/members/${encodeURIComponent(String(queryArg.entryId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getBracket: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/bracket`,
        params: {
          groupId: queryArg.groupId,
        },
      }),
    }),
    generateBracket: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/bracket`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    discardBracket: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/bracket`,
        method: 'DELETE',
      }),
    }),
    pairNextRound: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/rounds`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    resolveQualificationTie: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/tie-break`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    scheduleRound: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/schedule`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    updateCompetitor: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/competitors/${encodeURIComponent(String(queryArg.entryId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listPlacings: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/placings`,
      }),
    }),
    listMatches: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/matches`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          state: queryArg.state,
          groupId: queryArg.groupId,
          entryId: queryArg.entryId,
        },
      }),
    }),
    getNextMatches: build.query({
      query: () => ({ url: `/account/next-matches` }),
    }),
    saveMatchResult: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    clearMatchResult: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clear`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listMatchLog: build.query({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/log`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    startMatch: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/start`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    stopMatch: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/stop`,
        method: 'POST',
      }),
    }),
    scheduleMatch: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/schedule`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    reportMatchResult: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/report`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    confirmMatchReport: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/report/confirm`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    disputeMatchReport: build.mutation({
      query: (queryArg) => ({
        url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/report/dispute`,
        method: 'POST',
      }),
    }),
    createResultsExport: build.mutation({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/results/export`,
        method: 'POST',
      }),
    }),
    downloadResults: build.query({
      query: (queryArg) => ({
        url: `/downloads/results/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    getPageAsset: build.query({
      query: (queryArg) => ({
        url: `/static/${encodeURIComponent(String(queryArg.filename))}`,
      }),
    }),
    listThreads: build.query({
      query: (queryArg) => ({
        url: `/threads`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getThread: build.query({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}`,
      }),
    }),
    getDirectThread: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/threads/${encodeURIComponent(String(queryArg.userId))}`,
      }),
    }),
    listRooms: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/rooms`,
      }),
    }),
    listMessages: build.query({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/messages`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    sendMessage: build.mutation({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/messages`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMessage: build.query({
      query: (queryArg) => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
      }),
    }),
    markThreadRead: build.mutation({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/read-mark`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    countUnreadMessages: build.query({
      query: () => ({ url: `/threads/unread-count` }),
    }),
    listMutedUsers: build.query({
      query: () => ({ url: `/mutes` }),
    }),
    muteUser: build.mutation({
      query: (queryArg) => ({
        url: `/mutes/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unmuteUser: build.mutation({
      query: (queryArg) => ({
        url: `/mutes/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listReportTargets: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/report-targets`,
      }),
    }),
    listEventReports: build.query({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/reports`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          status: queryArg.status,
        },
      }),
    }),
    listOwnReports: build.query({
      query: (queryArg) => ({
        url: `/account/reports`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    updateReport: build.mutation({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.reportId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    getReportImage: build.query({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/images/${encodeURIComponent(String(queryArg.imageIndex))}`,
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
    deleteAccount: build.mutation({
      query: () => ({ url: `/account`, method: 'DELETE' }),
    }),
    getDeletionPreview: build.query({
      query: () => ({ url: `/account/deletion-preview` }),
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
    getStats: build.query({
      query: () => ({ url: `/account/stats` }),
    }),
    getAchievements: build.query({
      query: () => ({ url: `/account/achievements` }),
    }),
    selectTitle: build.mutation({
      query: (queryArg) => ({
        url: `/account/title`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getAnalytics: build.query({
      query: () => ({ url: `/account/analytics` }),
    }),
    getUserProfile: build.query({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
      }),
    }),
    listMatchHistory: build.query({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/matches`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetCatalogQuery,
  useLazyGetCatalogQuery,
  useListEventsQuery,
  useLazyListEventsQuery,
  useCreateEventMutation,
  useGetEventCountsQuery,
  useLazyGetEventCountsQuery,
  useListMyEventsQuery,
  useLazyListMyEventsQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  usePublishEventMutation,
  useCancelEventMutation,
  useCompleteEventMutation,
  useStopSeriesMutation,
  useAddOrganizerMutation,
  useRemoveOrganizerMutation,
  useCreateOrganizerInvitationMutation,
  useAcceptOrganizerInvitationMutation,
  useListTemplatesQuery,
  useLazyListTemplatesQuery,
  useCreateTemplateMutation,
  useGetTemplateQuery,
  useLazyGetTemplateQuery,
  useDeleteTemplateMutation,
  useGetSharePageQuery,
  useLazyGetSharePageQuery,
  useGetCoverImageQuery,
  useLazyGetCoverImageQuery,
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
  useApplyToEventMutation,
  useListEntriesQuery,
  useLazyListEntriesQuery,
  useDecideEntriesMutation,
  useAddGuestsMutation,
  useGetParticipationQuery,
  useLazyGetParticipationQuery,
  useGetEntryQuery,
  useLazyGetEntryQuery,
  useUpdateEntryMutation,
  useListTeamsQuery,
  useLazyListTeamsQuery,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useSetEntryTeamMutation,
  useClearEntryTeamMutation,
  useCheckInEntrantMutation,
  useCheckInOnlineMutation,
  useUndoCheckInMutation,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useListBlocksQuery,
  useLazyListBlocksQuery,
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useCreateEntriesExportMutation,
  useDownloadEntriesExportQuery,
  useLazyDownloadEntriesExportQuery,
  useListGroupsQuery,
  useLazyListGroupsQuery,
  useSplitGroupsMutation,
  useDeleteGroupsMutation,
  useMoveGroupMemberMutation,
  useGetBracketQuery,
  useLazyGetBracketQuery,
  useGenerateBracketMutation,
  useDiscardBracketMutation,
  usePairNextRoundMutation,
  useResolveQualificationTieMutation,
  useScheduleRoundMutation,
  useUpdateCompetitorMutation,
  useListPlacingsQuery,
  useLazyListPlacingsQuery,
  useListMatchesQuery,
  useLazyListMatchesQuery,
  useGetNextMatchesQuery,
  useLazyGetNextMatchesQuery,
  useSaveMatchResultMutation,
  useClearMatchResultMutation,
  useListMatchLogQuery,
  useLazyListMatchLogQuery,
  useStartMatchMutation,
  useStopMatchMutation,
  useScheduleMatchMutation,
  useReportMatchResultMutation,
  useConfirmMatchReportMutation,
  useDisputeMatchReportMutation,
  useCreateResultsExportMutation,
  useDownloadResultsQuery,
  useLazyDownloadResultsQuery,
  useGetPageAssetQuery,
  useLazyGetPageAssetQuery,
  useListThreadsQuery,
  useLazyListThreadsQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useGetDirectThreadQuery,
  useLazyGetDirectThreadQuery,
  useListRoomsQuery,
  useLazyListRoomsQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useGetMessageQuery,
  useLazyGetMessageQuery,
  useMarkThreadReadMutation,
  useCountUnreadMessagesQuery,
  useLazyCountUnreadMessagesQuery,
  useListMutedUsersQuery,
  useLazyListMutedUsersQuery,
  useMuteUserMutation,
  useUnmuteUserMutation,
  useCreateReportMutation,
  useListReportTargetsQuery,
  useLazyListReportTargetsQuery,
  useListEventReportsQuery,
  useLazyListEventReportsQuery,
  useListOwnReportsQuery,
  useLazyListOwnReportsQuery,
  useUpdateReportMutation,
  useGetReportImageQuery,
  useLazyGetReportImageQuery,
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
  useDeleteAccountMutation,
  useGetDeletionPreviewQuery,
  useLazyGetDeletionPreviewQuery,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useGetAvatarQuery,
  useLazyGetAvatarQuery,
  useGetStatsQuery,
  useLazyGetStatsQuery,
  useGetAchievementsQuery,
  useLazyGetAchievementsQuery,
  useSelectTitleMutation,
  useGetAnalyticsQuery,
  useLazyGetAnalyticsQuery,
  useGetUserProfileQuery,
  useLazyGetUserProfileQuery,
  useListMatchHistoryQuery,
  useLazyListMatchHistoryQuery,
} = injectedRtkApi;
