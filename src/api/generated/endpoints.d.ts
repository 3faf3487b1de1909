// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
declare const injectedRtkApi: any;
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = Health;
export type GetHealthApiArg = void;
export type GetCatalogApiResponse = Catalog;
export type GetCatalogApiArg = void;
export type ListEventsApiResponse = EventSummaryPage;
export type ListEventsApiArg = {
  limit?: number;
  cursor?: string;
  searchText?: string;
  status?: 'published' | 'ongoing';
  minStartAt?: string;
  maxStartAt?: string;
  requiresRank?: boolean;
  minRank?: string;
  region?: string;
  platform?: string;
  isTeam?: boolean;
};
export type CreateEventApiResponse = Event;
export type CreateEventApiArg = {
  body: NewEvent;
};
export type GetEventCountsApiResponse = EventCounts;
export type GetEventCountsApiArg = void;
export type ListMyEventsApiResponse = EventSummaryPage;
export type ListMyEventsApiArg = {
  limit?: number;
  cursor?: string;
  relation: 'hosting' | 'joined' | 'drafts';
};
export type GetEventApiResponse = /** status 200 OK */ Event | EventPreview;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse = Event;
export type UpdateEventApiArg = {
  eventId: string;
  body: EventChanges;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  eventId: string;
};
export type PublishEventApiResponse = Event;
export type PublishEventApiArg = {
  eventId: string;
};
export type CancelEventApiResponse = Event;
export type CancelEventApiArg = {
  eventId: string;
};
export type CompleteEventApiResponse = Event;
export type CompleteEventApiArg = {
  eventId: string;
};
export type StopSeriesApiResponse = Event;
export type StopSeriesApiArg = {
  eventId: string;
};
export type AddOrganizerApiResponse = Event;
export type AddOrganizerApiArg = {
  eventId: string;
  body: NewOrganizer;
};
export type RemoveOrganizerApiResponse = unknown;
export type RemoveOrganizerApiArg = {
  eventId: string;
  userId: string;
};
export type CreateOrganizerInvitationApiResponse = /** status 201 Created */ Invitation;
export type CreateOrganizerInvitationApiArg = {
  eventId: string;
};
export type AcceptOrganizerInvitationApiResponse = Event;
export type AcceptOrganizerInvitationApiArg = {
  body: InvitationCode;
};
export type ListTemplatesApiResponse = TemplatePageRead;
export type ListTemplatesApiArg = void;
export type CreateTemplateApiResponse = TemplateRead;
export type CreateTemplateApiArg = {
  body: NewTemplate;
};
export type GetTemplateApiResponse = TemplateRead;
export type GetTemplateApiArg = {
  templateId: string;
};
export type DeleteTemplateApiResponse = unknown;
export type DeleteTemplateApiArg = {
  templateId: string;
};
export type GetSharePageApiResponse = string;
export type GetSharePageApiArg = {
  eventId: string;
};
export type GetCoverImageApiResponse = Blob;
export type GetCoverImageApiArg = {
  genre: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetUnreadNotificationCountApiResponse = /** status 200 OK */ UnreadNotificationCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: NotificationSelection;
};
export type ListCalendarEventsApiResponse = /** status 200 OK */ EventSummaryPage;
export type ListCalendarEventsApiArg = {
  limit?: number;
  cursor?: string;
  minEndAt?: string;
  maxStartAt?: string;
};
export type CreateCalendarLinkApiResponse = SignedLink;
export type CreateCalendarLinkApiArg = {
  eventId: string;
};
export type DownloadCalendarFileApiResponse = string;
export type DownloadCalendarFileApiArg = {
  token: string;
};
export type ApplyToEventApiResponse = EntryRead;
export type ApplyToEventApiArg = {
  eventId: string;
  body: Application;
};
export type ListEntriesApiResponse = EntryPageRead;
export type ListEntriesApiArg = {
  eventId: string;
  limit?: number;
  cursor?: string;
  status?: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  searchText?: string;
  checkedIn?: boolean;
};
export type DecideEntriesApiResponse = EntryPageRead;
export type DecideEntriesApiArg = {
  eventId: string;
  body: EntryDecision;
};
export type AddGuestsApiResponse = EntryPageRead;
export type AddGuestsApiArg = {
  eventId: string;
  body: GuestList;
};
export type GetParticipationApiResponse = /** status 200 OK */ ParticipationRead;
export type GetParticipationApiArg = {
  eventId: string;
};
export type GetEntryApiResponse = EntryRead;
export type GetEntryApiArg = {
  entryId: string;
};
export type UpdateEntryApiResponse = EntryRead;
export type UpdateEntryApiArg = {
  entryId: string;
  body: EntryChanges;
};
export type ListTeamsApiResponse = TeamList;
export type ListTeamsApiArg = {
  eventId: string;
};
export type CreateTeamApiResponse = Team;
export type CreateTeamApiArg = {
  eventId: string;
  body: NewTeam;
};
export type RenameTeamApiResponse = Team;
export type RenameTeamApiArg = {
  teamId: string;
  body: TeamChanges;
};
export type SetEntryTeamApiResponse = EntryRead;
export type SetEntryTeamApiArg = {
  entryId: string;
  body: TeamMembership;
};
export type ClearEntryTeamApiResponse = EntryRead;
export type ClearEntryTeamApiArg = {
  entryId: string;
};
export type CheckInEntrantApiResponse = EntryRead;
export type CheckInEntrantApiArg = {
  eventId: string;
  body: CheckIn;
};
export type CheckInOnlineApiResponse = EntryRead;
export type CheckInOnlineApiArg = {
  entryId: string;
};
export type UndoCheckInApiResponse = EntryRead;
export type UndoCheckInApiArg = {
  entryId: string;
};
export type ListTicketsApiResponse = TicketPageRead;
export type ListTicketsApiArg = void;
export type ListBlocksApiResponse = BlockPage;
export type ListBlocksApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateBlockApiResponse = Block;
export type CreateBlockApiArg = {
  body: NewBlock;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  blockedUserId: string;
};
export type GetDashboardApiResponse = Dashboard;
export type GetDashboardApiArg = {
  eventId: string;
};
export type CreateEntriesExportApiResponse = SignedLink;
export type CreateEntriesExportApiArg = {
  eventId: string;
};
export type DownloadEntriesExportApiResponse = string;
export type DownloadEntriesExportApiArg = {
  token: string;
};
export type ListGroupsApiResponse = GroupList;
export type ListGroupsApiArg = {
  eventId: string;
};
export type SplitGroupsApiResponse = GroupList;
export type SplitGroupsApiArg = {
  eventId: string;
  body: GroupSplit;
};
export type DeleteGroupsApiResponse = GroupList;
export type DeleteGroupsApiArg = {
  eventId: string;
};
export type MoveGroupMemberApiResponse = GroupList;
export type MoveGroupMemberApiArg = {
  eventId: string;
  entryId: string;
  body: GroupMove;
};
export type GetBracketApiResponse = Bracket;
export type GetBracketApiArg = {
  eventId: string;
  groupId?: string | null;
};
export type GenerateBracketApiResponse = Bracket;
export type GenerateBracketApiArg = {
  eventId: string;
  body: GenerationOptions;
};
export type DiscardBracketApiResponse = unknown;
export type DiscardBracketApiArg = {
  eventId: string;
};
export type PairNextRoundApiResponse = Bracket;
export type PairNextRoundApiArg = {
  eventId: string;
  body: GroupSelection;
};
export type ResolveQualificationTieApiResponse = Bracket;
export type ResolveQualificationTieApiArg = {
  eventId: string;
  body: TieResolution;
};
export type ScheduleRoundApiResponse = unknown;
export type ScheduleRoundApiArg = {
  eventId: string;
  body: RoundSchedule;
};
export type UpdateCompetitorApiResponse = unknown;
export type UpdateCompetitorApiArg = {
  eventId: string;
  entryId: string;
  body: CompetitorUpdate;
};
export type ListPlacingsApiResponse = PlacingPage;
export type ListPlacingsApiArg = {
  eventId: string;
};
export type ListMatchesApiResponse = MatchDetailPage;
export type ListMatchesApiArg = {
  eventId: string;
  limit?: number;
  cursor?: string;
  state?: 'ready' | 'live' | 'disputed' | 'done';
  groupId?: string;
  entryId?: string;
};
export type GetNextMatchesApiResponse = NextMatchPage;
export type GetNextMatchesApiArg = void;
export type SaveMatchResultApiResponse = SavedMatch;
export type SaveMatchResultApiArg = {
  matchId: string;
  body: MatchResult;
};
export type ClearMatchResultApiResponse = SavedMatch;
export type ClearMatchResultApiArg = {
  matchId: string;
  body: ResultRemoval;
};
export type ListMatchLogApiResponse = ScoreChangePage;
export type ListMatchLogApiArg = {
  matchId: string;
  limit?: number;
  cursor?: string;
};
export type StartMatchApiResponse = SavedMatch;
export type StartMatchApiArg = {
  matchId: string;
  body: MatchStart;
};
export type StopMatchApiResponse = SavedMatch;
export type StopMatchApiArg = {
  matchId: string;
};
export type ScheduleMatchApiResponse = SavedMatch;
export type ScheduleMatchApiArg = {
  matchId: string;
  body: MatchSchedule;
};
export type ReportMatchResultApiResponse = SavedMatch;
export type ReportMatchResultApiArg = {
  matchId: string;
  body: PlayerScores;
};
export type ConfirmMatchReportApiResponse = SavedMatch;
export type ConfirmMatchReportApiArg = {
  matchId: string;
  body: Scores;
};
export type DisputeMatchReportApiResponse = SavedMatch;
export type DisputeMatchReportApiArg = {
  matchId: string;
};
export type CreateResultsExportApiResponse = SignedLink;
export type CreateResultsExportApiArg = {
  eventId: string;
};
export type DownloadResultsApiResponse = string;
export type DownloadResultsApiArg = {
  token: string;
};
export type GetPageAssetApiResponse = Blob;
export type GetPageAssetApiArg = {
  filename: string;
};
export type ListThreadsApiResponse = ThreadPage;
export type ListThreadsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetThreadApiResponse = Thread;
export type GetThreadApiArg = {
  threadId: string;
};
export type GetDirectThreadApiResponse = Thread;
export type GetDirectThreadApiArg = {
  eventId: string;
  userId: string;
};
export type ListRoomsApiResponse = RoomPage;
export type ListRoomsApiArg = {
  eventId: string;
};
export type ListMessagesApiResponse = MessagePage;
export type ListMessagesApiArg = {
  threadId: string;
  limit?: number;
  cursor?: string;
};
export type SendMessageApiResponse = Message;
export type SendMessageApiArg = {
  threadId: string;
  body: NewMessage;
};
export type GetMessageApiResponse = Message;
export type GetMessageApiArg = {
  messageId: string;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  threadId: string;
  body: ReadMark;
};
export type CountUnreadMessagesApiResponse = /** status 200 OK */ UnreadMessages;
export type CountUnreadMessagesApiArg = void;
export type ListMutedUsersApiResponse = MutedUserPage;
export type ListMutedUsersApiArg = void;
export type MuteUserApiResponse = unknown;
export type MuteUserApiArg = {
  userId: string;
};
export type UnmuteUserApiResponse = unknown;
export type UnmuteUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = OwnReport;
export type CreateReportApiArg = {
  body: NewReport;
};
export type ListReportTargetsApiResponse = /** status 200 OK */ ReportTargetPage;
export type ListReportTargetsApiArg = {
  eventId: string;
};
export type ListEventReportsApiResponse = ReportPage;
export type ListEventReportsApiArg = {
  eventId: string;
  limit?: number;
  cursor?: string;
  status?: 'open' | 'reviewing' | 'resolved' | 'dismissed';
};
export type ListOwnReportsApiResponse = OwnReportPage;
export type ListOwnReportsApiArg = {
  limit?: number;
  cursor?: string;
};
export type UpdateReportApiResponse = Report;
export type UpdateReportApiArg = {
  reportId: string;
  body: ReportChanges;
};
export type GetReportImageApiResponse = Blob;
export type GetReportImageApiArg = {
  reportId: string;
  imageIndex: number;
};
export type GetSignInOptionsApiResponse = SignInOptions;
export type GetSignInOptionsApiArg = void;
export type SignInWithEmailApiResponse = Tokens;
export type SignInWithEmailApiArg = {
  body: EmailSignIn;
};
export type StartProviderSignInApiResponse = /** status 201 Created */ ProviderAttempt;
export type StartProviderSignInApiArg = {
  body: ProviderAttemptRequest;
};
export type HandleProviderCallbackApiResponse = unknown;
export type HandleProviderCallbackApiArg = {
  state?: string;
  code?: string;
};
export type SignInWithProviderApiResponse = Tokens;
export type SignInWithProviderApiArg = {
  body: ProviderSignIn;
};
export type RefreshTokensApiResponse = Tokens;
export type RefreshTokensApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = Account;
export type UpdateAccountApiArg = {
  body: AccountChanges;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetDeletionPreviewApiResponse = /** status 200 OK */ DeletionPreview;
export type GetDeletionPreviewApiArg = void;
export type UploadAvatarApiResponse = Account;
export type UploadAvatarApiArg = {
  body: AvatarUpload;
};
export type DeleteAvatarApiResponse = Account;
export type DeleteAvatarApiArg = void;
export type GetAvatarApiResponse = Blob;
export type GetAvatarApiArg = {
  filename: string;
};
export type GetStatsApiResponse = Stats;
export type GetStatsApiArg = void;
export type GetAchievementsApiResponse = Achievements;
export type GetAchievementsApiArg = void;
export type SelectTitleApiResponse = Account;
export type SelectTitleApiArg = {
  body: TitleSelection;
};
export type GetAnalyticsApiResponse = Analytics;
export type GetAnalyticsApiArg = void;
export type GetUserProfileApiResponse = Profile;
export type GetUserProfileApiArg = {
  userId: string;
};
export type ListMatchHistoryApiResponse = PlayedMatchPage;
export type ListMatchHistoryApiArg = {
  userId: string;
  limit?: number;
  cursor?: string;
};
export type Health = {
  status: string;
};
export type FieldError = {
  code: string;
  message: string;
  parameters: {
    [key: string]: any;
  };
};
export type Error = {
  code: string;
  message: string;
  fields?: {
    [key: string]: FieldError;
  };
  [key: string]: any;
};
export type Game = {
  title: string;
  genre:
    | 'fighting'
    | 'shooter'
    | 'moba'
    | 'sports'
    | 'racing'
    | 'card'
    | 'board'
    | 'strategy'
    | 'puzzle'
    | 'other';
  ranks: string[];
  teamSize: number;
};
export type Catalog = {
  games: Game[];
  regions: string[];
  platforms: string[];
};
export type UserSummary = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
};
export type OwnEntrySummary = {
  id: string;
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  checkedIn: boolean;
  teamId: string | null;
};
export type EventSummary = {
  id: string;
  title: string;
  gameTitle: string;
  genre:
    | 'fighting'
    | 'shooter'
    | 'moba'
    | 'sports'
    | 'racing'
    | 'card'
    | 'board'
    | 'strategy'
    | 'puzzle'
    | 'other';
  status: 'draft' | 'published' | 'ongoing' | 'completed' | 'cancelled';
  visibility: 'public' | 'private' | 'invite';
  startAt: string | null;
  endAt: string | null;
  timeZone: string;
  owner: UserSummary;
  shareUrl: string;
  role: 'preview' | 'viewer' | 'organizer' | 'owner';
  myEntry: (object | null) | OwnEntrySummary;
  format: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  isOnsite: boolean;
  venue: string | null;
  recurrence: 'none' | 'weekly' | 'monthly';
  teamSize: number;
  maxParticipants: number | null;
  approvedCount: number;
  /** For organizers. */
  pendingCount: number | null;
  isGenerated: boolean;
};
export type EventSummaryPage = {
  items: EventSummary[];
  nextCursor: string | null;
};
export type Conditions = {
  ranks: string[];
  minRank: string | null;
  region: string | null;
  platform: string | null;
};
export type Occurrence = {
  id: string;
  startAt: string;
};
export type Event = {
  id: string;
  title: string;
  gameTitle: string;
  genre:
    | 'fighting'
    | 'shooter'
    | 'moba'
    | 'sports'
    | 'racing'
    | 'card'
    | 'board'
    | 'strategy'
    | 'puzzle'
    | 'other';
  status: 'draft' | 'published' | 'ongoing' | 'completed' | 'cancelled';
  visibility: 'public' | 'private' | 'invite';
  startAt: string | null;
  endAt: string | null;
  timeZone: string;
  owner: UserSummary;
  shareUrl: string;
  role: 'preview' | 'viewer' | 'organizer' | 'owner';
  myEntry: (object | null) | OwnEntrySummary;
  format: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  isOnsite: boolean;
  venue: string | null;
  recurrence: 'none' | 'weekly' | 'monthly';
  teamSize: number;
  maxParticipants: number | null;
  approvedCount: number;
  /** For organizers. */
  pendingCount: number | null;
  isGenerated: boolean;
  createdAt: string;
  version: number;
  ownerId: string;
  organizerIds: string[];
  organizers: UserSummary[];
  templateId: string | null;
  customGame: boolean;
  description: string;
  rules: string;
  checkInOpensAt: string | null;
  effectiveCheckInOpensAt: string | null;
  conditions: Conditions;
  autoApprove: boolean;
  rewards: string[];
  bestOf: number | null;
  finalBestOf: number | null;
  allowsPlayerReports: boolean;
  hasPassword: boolean;
  hasPublicResults: boolean;
  streamUrls: string[];
  chatServerUrl: string | null;
  nextOccurrence: (object | null) | Occurrence;
  /** For organizers: fields that cannot change. */
  lockedFields: string[];
};
export type ConditionsInput = {
  /** From lowest to highest. Defaults to the game's preset. */
  ranks?: string[];
  minRank?: string | null;
  region?: string | null;
  platform?: string | null;
};
export type NewEvent = {
  title?: string | null;
  gameTitle?: string | null;
  customGame?: boolean;
  description?: string | null;
  rules?: string | null;
  timeZone?: string;
  isOnsite?: boolean;
  venue?: string | null;
  recurrence?: 'none' | 'weekly' | 'monthly';
  conditions?: ConditionsInput;
  maxParticipants?: number | null;
  teamSize?: number;
  autoApprove?: boolean;
  rewards?: string[];
  format?: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  bestOf?: number | null;
  finalBestOf?: number | null;
  allowsPlayerReports?: boolean;
  visibility?: 'public' | 'private' | 'invite';
  hasPublicResults?: boolean;
  streamUrls?: string[];
  chatServerUrl?: string | null;
  startAt?: string | null;
  endAt?: string | null;
  checkInOpensAt?: string | null;
  password?: string | null;
  idempotencyKey?: string;
  templateId?: string | null;
  /** An event whose password and co-organizers are copied. */
  sourceEventId?: string | null;
};
export type EventCounts = {
  ongoing: number;
  upcoming: number;
};
export type EventPreview = {
  id: string;
  title: string;
  gameTitle: string;
  genre:
    | 'fighting'
    | 'shooter'
    | 'moba'
    | 'sports'
    | 'racing'
    | 'card'
    | 'board'
    | 'strategy'
    | 'puzzle'
    | 'other';
  status: 'draft' | 'published' | 'ongoing' | 'completed' | 'cancelled';
  visibility: 'public' | 'private' | 'invite';
  startAt: string | null;
  endAt: string | null;
  timeZone: string;
  owner: UserSummary;
  shareUrl: string;
  role: 'preview' | 'viewer' | 'organizer' | 'owner';
  myEntry: (object | null) | OwnEntrySummary;
};
export type EventChanges = {
  title?: string | null;
  gameTitle?: string | null;
  customGame?: boolean;
  description?: string | null;
  rules?: string | null;
  timeZone?: string;
  isOnsite?: boolean;
  venue?: string | null;
  recurrence?: 'none' | 'weekly' | 'monthly';
  conditions?: ConditionsInput;
  maxParticipants?: number | null;
  teamSize?: number;
  autoApprove?: boolean;
  rewards?: string[];
  format?: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  bestOf?: number | null;
  finalBestOf?: number | null;
  allowsPlayerReports?: boolean;
  visibility?: 'public' | 'private' | 'invite';
  hasPublicResults?: boolean;
  streamUrls?: string[];
  chatServerUrl?: string | null;
  startAt?: string | null;
  endAt?: string | null;
  checkInOpensAt?: string | null;
  password?: string | null;
  version: number;
};
export type NewOrganizer = {
  userId: string;
};
export type Invitation = {
  code: string;
  expiresAt: string;
};
export type InvitationCode = {
  code: string;
};
export type TemplateSnapshot = {
  title?: string | null;
  gameTitle?: string | null;
  customGame?: boolean;
  description?: string | null;
  rules?: string | null;
  timeZone?: string;
  isOnsite?: boolean;
  venue?: string | null;
  recurrence?: 'none' | 'weekly' | 'monthly';
  conditions?: ConditionsInput;
  maxParticipants?: number | null;
  teamSize?: number;
  autoApprove?: boolean;
  rewards?: string[];
  format?: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  bestOf?: number | null;
  finalBestOf?: number | null;
  allowsPlayerReports?: boolean;
  visibility?: 'public' | 'private' | 'invite';
  hasPublicResults?: boolean;
  streamUrls?: string[];
  chatServerUrl?: string | null;
};
export type Template = {
  id: string;
  ownerId: string;
  name: string;
  snapshot: TemplateSnapshot;
  endOffsetMinutes: number | null;
  checkInOffsetMinutes: number | null;
};
export type TemplateRead = {
  id: string;
  ownerId: string;
  name: string;
  genre: string;
  snapshot: TemplateSnapshot;
  endOffsetMinutes: number | null;
  checkInOffsetMinutes: number | null;
};
export type TemplatePage = {
  items: Template[];
  nextCursor: string | null;
};
export type TemplatePageRead = {
  items: TemplateRead[];
  nextCursor: string | null;
};
export type NewTemplate = {
  title?: string | null;
  gameTitle?: string | null;
  customGame?: boolean;
  description?: string | null;
  rules?: string | null;
  timeZone?: string;
  isOnsite?: boolean;
  venue?: string | null;
  recurrence?: 'none' | 'weekly' | 'monthly';
  conditions?: ConditionsInput;
  maxParticipants?: number | null;
  teamSize?: number;
  autoApprove?: boolean;
  rewards?: string[];
  format?: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  bestOf?: number | null;
  finalBestOf?: number | null;
  allowsPlayerReports?: boolean;
  visibility?: 'public' | 'private' | 'invite';
  hasPublicResults?: boolean;
  streamUrls?: string[];
  chatServerUrl?: string | null;
  startAt?: string | null;
  endAt?: string | null;
  checkInOpensAt?: string | null;
  name: string;
  shouldReplace?: boolean;
};
export type NotificationEvent = {
  id: string;
  title: string;
  startAt: string | null;
  isDeleted: boolean;
};
export type Notification = {
  id: string;
  kind:
    | 'entry_approved'
    | 'entry_waitlisted'
    | 'entry_promoted'
    | 'entry_reserve'
    | 'entry_rejected'
    | 'entry_removed'
    | 'event_rescheduled'
    | 'event_cancelled'
    | 'organizer_added'
    | 'reminder'
    | 'match_live'
    | 'score_reported'
    | 'score_disputed'
    | 'message_received'
    | 'report_received'
    | 'report_updated'
    | 'achievement_earned';
  parameters: {
    [key: string]: any;
  };
  event: (object | null) | NotificationEvent;
  readAt: string | null;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  unreadCount: number;
};
export type NotificationSelection = {
  /** Omit it to select all of the user's notifications. */
  ids?: string[];
};
export type SignedLink = {
  url: string;
};
export type Entry = {
  id: string;
  eventId: string;
  /** Null for a guest. */
  userId: string | null;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
  teamId: string | null;
  teamName: string | null;
  isCaptain: boolean;
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  checkedIn: boolean;
  checkedInAt: string | null;
  createdAt: string;
};
export type EntryRead = {
  id: string;
  eventId: string;
  /** Null for a guest. */
  userId: string | null;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
  teamId: string | null;
  teamName: string | null;
  isCaptain: boolean;
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  checkedIn: boolean;
  checkedInAt: string | null;
  createdAt: string;
  /** Present only for the entry's owner. */
  checkInToken?: string;
};
export type Application = {
  teamName?: string;
  joinCode?: string;
  password?: string | null;
};
export type EntryPage = {
  items: Entry[];
  nextCursor: string | null;
};
export type EntryPageRead = {
  items: EntryRead[];
  nextCursor: string | null;
};
export type EntryDecision = {
  status: 'approved' | 'rejected';
  /** The default is every pending entry. */
  entryIds?: string[];
};
export type GuestList = {
  /** One item for each line. Blank lines are skipped. */
  displayNames: string[];
};
export type EntrySummary = {
  id: string;
  eventId: string;
  /** Null for a guest. */
  userId: string | null;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
  teamId: string | null;
  teamName: string | null;
  isCaptain: boolean;
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  checkedIn: boolean;
  checkedInAt: string | null;
  createdAt: string;
};
export type Team = {
  id: string;
  eventId: string;
  name: string;
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
  isComplete: boolean;
  /** User IDs, without guests. */
  memberIds: string[];
  members: EntrySummary[];
  /** Only for members and organizers. */
  joinCode: string | null;
};
export type Participation = {
  entry: (object | null) | Entry;
  team: (object | null) | Team;
  waitlistPosition: number | null;
  /** Approved, but in no generated match. */
  isReserve: boolean;
};
export type ParticipationRead = {
  entry: (object | null) | EntryRead;
  team: (object | null) | Team;
  waitlistPosition: number | null;
  /** Approved, but in no generated match. */
  isReserve: boolean;
};
export type EntryChanges = {
  status: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
};
export type TeamList = {
  items: Team[];
  nextCursor: string | null;
  /** Only for organizers. */
  unassignedEntries: EntrySummary[];
};
export type NewTeam = {
  name: string;
  entryIds?: string[];
  guestNames?: string[];
};
export type TeamChanges = {
  name: string;
};
export type TeamMembership = {
  teamName?: string;
  joinCode?: string;
  /** For organizers, in place of joinCode. */
  teamId?: string;
};
export type CheckIn = {
  /** The scanned value. */
  token?: string;
  entryId?: string;
};
export type TicketEvent = {
  id: string;
  title: string;
  gameTitle: string;
  startAt: string;
  endAt: string;
  timeZone: string;
  isOnsite: boolean;
  venue: string | null;
};
export type TicketEventRead = {
  id: string;
  title: string;
  gameTitle: string;
  genre: string;
  startAt: string;
  endAt: string;
  timeZone: string;
  isOnsite: boolean;
  venue: string | null;
};
export type Ticket = {
  entry: Entry;
  event: TicketEvent;
  checkInOpensAt: string;
  checkInClosesAt: string;
};
export type TicketRead = {
  entry: EntryRead;
  event: TicketEventRead;
  checkInOpensAt: string;
  checkInClosesAt: string;
};
export type TicketPage = {
  items: Ticket[];
  nextCursor: string | null;
};
export type TicketPageRead = {
  items: TicketRead[];
  nextCursor: string | null;
};
export type Block = {
  organizerId: string;
  blockedUserId: string;
  blockedUser: UserSummary;
  createdAt: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor: string | null;
};
export type NewBlock = {
  blockedUserId: string;
};
export type EntryCounters = {
  eventId: string;
  /** Entries that were not withdrawn. */
  applied: number;
  pending: number;
  approved: number;
  waitlisted: number;
  checkedIn: number;
};
export type EntryTrendPoint = {
  date: string;
  /** Applications until the end of that day. */
  count: number;
};
export type EventProgress = {
  groupCount: number;
  groupedEntryCount: number;
  matchCount: number;
  finishedMatchCount: number;
  disputedMatchCount: number;
};
export type Dashboard = {
  counters: EntryCounters;
  trend: EntryTrendPoint[];
  /** The date in the event's time zone. */
  today: string;
  progress: EventProgress;
  /** The oldest of `decidableCount`, with one entry for each team. */
  pendingEntries: EntrySummary[];
  /** Pending players, or pending teams that can be approved. */
  decidableCount: number;
  /** Without the reports whose target is the current user. */
  openReportCount: number;
  nextStep:
    | 'publish'
    | 'invite_players'
    | 'review_entries'
    | 'form_teams'
    | 'check_in'
    | 'finish_groups'
    | 'generate_matches'
    | 'settle_disputes'
    | 'enter_scores'
    | 'view_results'
    | 'view_attendance'
    | 'host_again';
};
export type GroupUnit = {
  entryId: string;
  teamId: string | null;
  displayName: string;
  isDeleted: boolean;
  avatarUrl: string | null;
  userIds: string[];
  isCheckedIn: boolean;
};
export type Group = {
  id: string;
  eventId: string;
  name: string;
  entryIds: string[];
  members: GroupUnit[];
};
export type GroupList = {
  items: Group[];
  nextCursor: string | null;
  ungrouped: GroupUnit[];
  isGenerated: boolean;
  hasResults: boolean;
};
export type GroupSplit = {
  groupCount: number;
  seedOrder?: 'registration' | 'random';
  isCheckedInOnly?: boolean;
};
export type GroupMove = {
  groupId: string | null;
  index?: number | null;
};
export type Competitor = {
  entryId: string;
  teamId: string | null;
  displayName: string;
  isDeleted: boolean;
  avatarUrl: string | null;
  userIds: string[];
  seed: number;
  status: 'active' | 'withdrawn' | 'disqualified';
};
export type ReportedScore = {
  side: 'A' | 'B';
  scoreA: number;
  scoreB: number;
  isDisputed: boolean;
};
export type MatchSource = {
  kind: 'winner' | 'loser' | 'group_rank';
  matchId: string | null;
  groupId: string | null;
  rank: number | null;
};
export type MatchDestination = {
  matchId: string;
  side: 'A' | 'B';
  ifWinner: ('A' | 'B' | null) | null;
};
export type Match = {
  id: string;
  eventId: string;
  groupId: string;
  number: number;
  section: 'main' | 'winners' | 'losers' | 'grand_final' | 'third_place';
  round: number;
  slot: number;
  label:
    | 'round'
    | 'quarter_final'
    | 'semi_final'
    | 'final'
    | 'third_place'
    | 'winners_round'
    | 'winners_semi_final'
    | 'winners_final'
    | 'losers_round'
    | 'losers_semi_final'
    | 'losers_final'
    | 'grand_final'
    | 'grand_final_reset';
  sideA: string | null;
  sideB: string | null;
  isBye: boolean;
  byeSide: ('A' | 'B' | 'both' | null) | null;
  scoreA: number | null;
  scoreB: number | null;
  forfeitSide: ('A' | 'B' | 'both' | null) | null;
  winner: ('A' | 'B' | 'draw' | null) | null;
  status: 'scheduled' | 'live' | 'done' | 'void';
  version: number;
  bestOf: number | null;
  allowsDraw: boolean;
  station: string | null;
  scheduledAt: string | null;
  report: (object | null) | ReportedScore;
  sourceA: (object | null) | MatchSource;
  sourceB: (object | null) | MatchSource;
  winnerTo: (object | null) | MatchDestination;
  loserTo: (object | null) | MatchDestination;
};
export type Standing = {
  entryId: string;
  rank: number | null;
  played: number;
  wins: number;
  draws: number;
  losses: number;
  points: number;
  scoreFor: number;
  scoreAgainst: number;
  opponentPoints: number | null;
  tieBreak:
    | (
        | 'head_to_head_points'
        | 'head_to_head_difference'
        | 'head_to_head_score'
        | 'opponent_points'
        | 'score_difference'
        | 'score_for'
        | 'organizer'
        | 'shared'
        | null
      )
    | null;
  isQualified: boolean;
};
export type QualificationTie = {
  entryIds: string[];
  slotCount: number;
};
export type BracketProgress = {
  isFinished: boolean;
  canPairNextRound: boolean;
  qualificationTie: (object | null) | QualificationTie;
};
export type BracketGroup = {
  id: string;
  kind: 'main' | 'group' | 'playoff';
  name: string | null;
  format: 'single_elim' | 'double_elim' | 'league' | 'swiss';
};
export type Bracket = {
  eventId: string;
  groupId: string | null;
  revision: number;
  competitors: Competitor[];
  matches: Match[];
  standings: Standing[];
  progress: BracketProgress;
  format: ('single_elim' | 'double_elim' | 'league' | 'swiss' | null) | null;
  groups: BracketGroup[];
  roundCount: number | null;
  advanceCount: number;
};
export type GenerationOptions = {
  seedOrder?: 'registration' | 'random' | 'manual';
  seedEntryIds?: string[];
  isCheckedInOnly?: boolean;
  hasThirdPlaceMatch?: boolean;
  hasGrandFinalReset?: boolean;
  advanceCount?: number | null;
  roundCount?: number | null;
};
export type GroupSelection = {
  groupId?: string | null;
};
export type ScoreAuthor = {
  id: string;
  displayName: string;
  isDeleted: boolean;
};
export type MatchDetail = {
  match: Match;
  competitorA: (object | null) | Competitor;
  competitorB: (object | null) | Competitor;
  groupKind: 'main' | 'group' | 'playoff';
  groupName: string | null;
  eventTitle: string;
};
export type ResultConflict = {
  code: string;
  message: string;
  fields?: {
    [key: string]: FieldError;
  };
  match?: Match;
  author?: (object | null) | ScoreAuthor;
  changedAt?: string | null;
  clearMatchIds?: string[];
  clearMatches?: MatchDetail[];
  [key: string]: any;
};
export type TieResolution = {
  groupId?: string | null;
  clearMatchIds?: string[] | null;
  entryIds: string[];
};
export type RoundSchedule = {
  groupId?: string | null;
  scheduledAt: string | null;
  section?: 'main' | 'winners' | 'losers' | 'grand_final' | 'third_place';
  round: number;
};
export type CompetitorUpdate = {
  clearMatchIds?: string[] | null;
  status: 'active' | 'withdrawn' | 'disqualified';
};
export type Placing = {
  placing: number;
  competitor: Competitor;
};
export type PlacingPage = {
  items: Placing[];
  nextCursor: string | null;
};
export type MatchDetailPage = {
  items: MatchDetail[];
  nextCursor: string | null;
};
export type NextMatch = {
  match: Match;
  competitorA: (object | null) | Competitor;
  competitorB: (object | null) | Competitor;
  groupKind: 'main' | 'group' | 'playoff';
  groupName: string | null;
  eventTitle: string;
  mySide: 'A' | 'B';
};
export type NextMatchPage = {
  items: NextMatch[];
  nextCursor: string | null;
};
export type BracketUpdate = {
  eventId: string;
  groupId: string;
  revision: number;
  competitors: Competitor[];
  matches: Match[];
  standings: Standing[];
  progress: BracketProgress;
};
export type SavedMatch = {
  id: string;
  eventId: string;
  groupId: string;
  number: number;
  section: 'main' | 'winners' | 'losers' | 'grand_final' | 'third_place';
  round: number;
  slot: number;
  label:
    | 'round'
    | 'quarter_final'
    | 'semi_final'
    | 'final'
    | 'third_place'
    | 'winners_round'
    | 'winners_semi_final'
    | 'winners_final'
    | 'losers_round'
    | 'losers_semi_final'
    | 'losers_final'
    | 'grand_final'
    | 'grand_final_reset';
  sideA: string | null;
  sideB: string | null;
  isBye: boolean;
  byeSide: ('A' | 'B' | 'both' | null) | null;
  scoreA: number | null;
  scoreB: number | null;
  forfeitSide: ('A' | 'B' | 'both' | null) | null;
  winner: ('A' | 'B' | 'draw' | null) | null;
  status: 'scheduled' | 'live' | 'done' | 'void';
  version: number;
  bestOf: number | null;
  allowsDraw: boolean;
  station: string | null;
  scheduledAt: string | null;
  report: (object | null) | ReportedScore;
  sourceA: (object | null) | MatchSource;
  sourceB: (object | null) | MatchSource;
  winnerTo: (object | null) | MatchDestination;
  loserTo: (object | null) | MatchDestination;
  update: (object | null) | BracketUpdate;
};
export type MatchResult = {
  clearMatchIds?: string[] | null;
  version: number;
  expectedSideA: string | null;
  expectedSideB: string | null;
  scoreA?: number | null;
  scoreB?: number | null;
  forfeitSide?: ('A' | 'B' | 'both' | null) | null;
};
export type ResultRemoval = {
  clearMatchIds?: string[] | null;
  version: number;
  expectedSideA: string | null;
  expectedSideB: string | null;
};
export type ScoreChange = {
  id: string;
  action: 'entered' | 'changed' | 'cleared';
  scoreA: number | null;
  scoreB: number | null;
  forfeitSide: ('A' | 'B' | 'both' | null) | null;
  author: (object | null) | ScoreAuthor;
  createdAt: string;
};
export type ScoreChangePage = {
  items: ScoreChange[];
  nextCursor: string | null;
};
export type MatchStart = {
  station?: string | null;
};
export type MatchSchedule = {
  scheduledAt: string | null;
};
export type PlayerScores = {
  version: number;
  expectedSideA: string | null;
  expectedSideB: string | null;
  scoreA: number;
  scoreB: number;
};
export type Scores = {
  scoreA: number;
  scoreB: number;
};
export type EventReference = {
  id: string;
  title: string;
};
export type Message = {
  id: string;
  threadId: string;
  /** Counts from 1 within the thread. */
  sequence: number;
  senderId: string;
  sender: UserSummary;
  body: string;
  sentAt: string;
  idempotencyKey: string | null;
};
export type Thread = {
  id: string;
  kind: 'direct' | 'team' | 'group' | 'table';
  /** The team's or group's name. */
  name: string | null;
  event: EventReference;
  otherUser: (object | null) | UserSummary;
  /** The other user of a direct thread has left the event. */
  isClosed: boolean;
  lastMessage: (object | null) | Message;
  unreadCount: number;
};
export type ThreadPage = {
  items: Thread[];
  nextCursor: string | null;
};
export type RoomMember = {
  entryId: string;
  displayName: string;
  user: (object | null) | UserSummary;
  teamName: string | null;
  isCaptain: boolean;
};
export type Room = {
  thread: Thread;
  members: RoomMember[];
  groupId: string | null;
};
export type RoomPage = {
  items: Room[];
  nextCursor: string | null;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type NewMessage = {
  body: string;
  idempotencyKey?: string | null;
};
export type ReadMark = {
  sequence: number;
};
export type UnreadMessages = {
  unreadCount: number;
};
export type MutedUser = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
};
export type MutedUserPage = {
  items: MutedUser[];
  nextCursor: string | null;
};
export type OwnReport = {
  id: string;
  eventId: string;
  event: EventReference;
  reporterId: string;
  targetUserId: string | null;
  targetUser: (object | null) | UserSummary;
  category: 'cheating' | 'harassment' | 'rules' | 'other';
  text: string;
  messageBody: string | null;
  imageUrls: string[];
  status: 'open' | 'reviewing' | 'resolved' | 'dismissed';
  isForOperator: boolean;
  createdAt: string;
};
export type NewReport = {
  eventId: string;
  category: 'cheating' | 'harassment' | 'rules' | 'other';
  text: string;
  targetUserId?: string | null;
  /** Its sender replaces targetUserId. */
  messageId?: string | null;
  idempotencyKey?: string | null;
  images?: Blob[];
};
export type ReportTarget = {
  user: UserSummary;
  isOrganizer: boolean;
  /** A report about this user is emailed to the server's operator. */
  isForOperator: boolean;
};
export type ReportTargetPage = {
  items: ReportTarget[];
  nextCursor: string | null;
};
export type Report = {
  id: string;
  eventId: string;
  event: EventReference;
  reporterId: string;
  targetUserId: string | null;
  targetUser: (object | null) | UserSummary;
  category: 'cheating' | 'harassment' | 'rules' | 'other';
  text: string;
  messageBody: string | null;
  imageUrls: string[];
  status: 'open' | 'reviewing' | 'resolved' | 'dismissed';
  isForOperator: boolean;
  createdAt: string;
  reporter: UserSummary;
  organizerNote: string | null;
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type OwnReportPage = {
  items: OwnReport[];
  nextCursor: string | null;
};
export type ReportChanges = {
  status?: 'open' | 'reviewing' | 'resolved' | 'dismissed';
  organizerNote?: string | null;
};
export type SignInOptions = {
  /** Null when the server has no identity provider. */
  providerName: string | null;
};
export type Visibility = {
  games: 'public' | 'participants' | 'hidden';
  stats: 'public' | 'participants' | 'hidden';
};
export type Account = {
  id: string;
  email: string;
  displayName: string;
  isProfileComplete: boolean;
  avatarUrl: string | null;
  games: string[];
  language: 'en' | 'ja' | 'es';
  visibility: Visibility;
  mutedNotificationCategories: string[];
  titleCode: string | null;
  region: string | null;
  platforms: string[];
  ranks: {
    [key: string]: string;
  };
  createdAt: string;
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
  /** Seconds until accessToken expires. */
  expiresIn: number;
  user: Account;
};
export type EmailSignIn = {
  email: string;
  code?: string;
  /** The language of the email and of a new account. */
  language?: 'en' | 'ja' | 'es';
};
export type ProviderAttempt = {
  authorizationUrl: string;
  verifier: string;
};
export type ProviderAttemptRequest = {
  language?: 'en' | 'ja' | 'es';
};
export type ProviderSignIn = {
  code: string;
  verifier: string;
};
export type VisibilityChanges = {
  games?: 'public' | 'participants' | 'hidden';
  stats?: 'public' | 'participants' | 'hidden';
};
export type AccountChanges = {
  displayName?: string;
  games?: string[];
  language?: 'en' | 'ja' | 'es';
  visibility?: VisibilityChanges;
  mutedNotificationCategories?: (
    'reminders' | 'entries' | 'events' | 'matches' | 'messages' | 'achievements'
  )[];
  region?: string | null;
  platforms?: string[];
  ranks?: {
    [key: string]: string;
  };
};
export type AffectedEvent = {
  id: string;
  title: string;
};
export type DeletionPreview = {
  transferredEvents: AffectedEvent[];
  cancelledEvents: AffectedEvent[];
  withdrawnEvents: AffectedEvent[];
  draftCount: number;
  templateCount: number;
};
export type AvatarUpload = {
  image: Blob;
};
export type Stats = {
  /** From 0 to 1. */
  winRate: number | null;
  averagePlacing: number | null;
  bestPlacing: number | null;
  points: number;
  wins: number;
  draws: number;
  losses: number;
};
export type Counters = {
  joined: number;
  matchesWon: number;
  podiums: number;
  championships: number;
  hosted: number;
  participantsHosted: number;
};
export type Badge = {
  code:
    | 'joined_1'
    | 'joined_10'
    | 'joined_50'
    | 'matches_won_1'
    | 'matches_won_25'
    | 'matches_won_100'
    | 'podiums_1'
    | 'podiums_10'
    | 'championships_1'
    | 'championships_5'
    | 'hosted_1'
    | 'hosted_10'
    | 'hosted_50'
    | 'participants_hosted_100'
    | 'participants_hosted_1000';
  counter:
    'joined' | 'matches_won' | 'podiums' | 'championships' | 'hosted' | 'participants_hosted';
  target: number;
  progress: number;
  grantsTitle: boolean;
  earnedAt: string | null;
};
export type Achievements = {
  counters: Counters;
  badges: Badge[];
};
export type TitleSelection = {
  titleCode:
    | (
        | 'joined_10'
        | 'joined_50'
        | 'matches_won_25'
        | 'matches_won_100'
        | 'podiums_10'
        | 'championships_1'
        | 'championships_5'
        | 'hosted_1'
        | 'hosted_10'
        | 'hosted_50'
        | 'participants_hosted_1000'
        | null
      )
    | null;
};
export type EventFigures = {
  id: string;
  title: string;
  format: 'single_elim' | 'double_elim' | 'league' | 'swiss' | 'meetup';
  startAt: string;
  approvedCount: number;
  attendanceRate: number | null;
  completionRate: number | null;
};
export type Analytics = {
  events: EventFigures[];
  entryCount: number;
  /** Approved entries by start hour, in each event's time zone. */
  entryCountsByHour: number[];
  attendanceRate: number | null;
  completionRate: number | null;
};
export type Profile = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
  titleCode: string | null;
  games: string[] | null;
  stats: (object | null) | Stats;
};
export type Opponent = {
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
};
export type PlayedMatch = {
  id: string;
  eventId: string;
  eventTitle: string;
  gameTitle: string;
  isEventDeleted: boolean;
  label: string;
  round: number;
  opponent: Opponent;
  outcome: 'win' | 'draw' | 'loss';
  isForfeit: boolean;
  score: number | null;
  opponentScore: number | null;
  placing: number | null;
  finishedAt: string;
};
export type PlayedMatchPage = {
  items: PlayedMatch[];
  nextCursor: string | null;
};
export declare const useGetHealthQuery: any,
  useLazyGetHealthQuery: any,
  useGetCatalogQuery: any,
  useLazyGetCatalogQuery: any,
  useListEventsQuery: any,
  useLazyListEventsQuery: any,
  useCreateEventMutation: any,
  useGetEventCountsQuery: any,
  useLazyGetEventCountsQuery: any,
  useListMyEventsQuery: any,
  useLazyListMyEventsQuery: any,
  useGetEventQuery: any,
  useLazyGetEventQuery: any,
  useUpdateEventMutation: any,
  useDeleteEventMutation: any,
  usePublishEventMutation: any,
  useCancelEventMutation: any,
  useCompleteEventMutation: any,
  useStopSeriesMutation: any,
  useAddOrganizerMutation: any,
  useRemoveOrganizerMutation: any,
  useCreateOrganizerInvitationMutation: any,
  useAcceptOrganizerInvitationMutation: any,
  useListTemplatesQuery: any,
  useLazyListTemplatesQuery: any,
  useCreateTemplateMutation: any,
  useGetTemplateQuery: any,
  useLazyGetTemplateQuery: any,
  useDeleteTemplateMutation: any,
  useGetSharePageQuery: any,
  useLazyGetSharePageQuery: any,
  useGetCoverImageQuery: any,
  useLazyGetCoverImageQuery: any,
  useListNotificationsQuery: any,
  useLazyListNotificationsQuery: any,
  useGetUnreadNotificationCountQuery: any,
  useLazyGetUnreadNotificationCountQuery: any,
  useMarkNotificationsReadMutation: any,
  useListCalendarEventsQuery: any,
  useLazyListCalendarEventsQuery: any,
  useCreateCalendarLinkMutation: any,
  useDownloadCalendarFileQuery: any,
  useLazyDownloadCalendarFileQuery: any,
  useApplyToEventMutation: any,
  useListEntriesQuery: any,
  useLazyListEntriesQuery: any,
  useDecideEntriesMutation: any,
  useAddGuestsMutation: any,
  useGetParticipationQuery: any,
  useLazyGetParticipationQuery: any,
  useGetEntryQuery: any,
  useLazyGetEntryQuery: any,
  useUpdateEntryMutation: any,
  useListTeamsQuery: any,
  useLazyListTeamsQuery: any,
  useCreateTeamMutation: any,
  useRenameTeamMutation: any,
  useSetEntryTeamMutation: any,
  useClearEntryTeamMutation: any,
  useCheckInEntrantMutation: any,
  useCheckInOnlineMutation: any,
  useUndoCheckInMutation: any,
  useListTicketsQuery: any,
  useLazyListTicketsQuery: any,
  useListBlocksQuery: any,
  useLazyListBlocksQuery: any,
  useCreateBlockMutation: any,
  useDeleteBlockMutation: any,
  useGetDashboardQuery: any,
  useLazyGetDashboardQuery: any,
  useCreateEntriesExportMutation: any,
  useDownloadEntriesExportQuery: any,
  useLazyDownloadEntriesExportQuery: any,
  useListGroupsQuery: any,
  useLazyListGroupsQuery: any,
  useSplitGroupsMutation: any,
  useDeleteGroupsMutation: any,
  useMoveGroupMemberMutation: any,
  useGetBracketQuery: any,
  useLazyGetBracketQuery: any,
  useGenerateBracketMutation: any,
  useDiscardBracketMutation: any,
  usePairNextRoundMutation: any,
  useResolveQualificationTieMutation: any,
  useScheduleRoundMutation: any,
  useUpdateCompetitorMutation: any,
  useListPlacingsQuery: any,
  useLazyListPlacingsQuery: any,
  useListMatchesQuery: any,
  useLazyListMatchesQuery: any,
  useGetNextMatchesQuery: any,
  useLazyGetNextMatchesQuery: any,
  useSaveMatchResultMutation: any,
  useClearMatchResultMutation: any,
  useListMatchLogQuery: any,
  useLazyListMatchLogQuery: any,
  useStartMatchMutation: any,
  useStopMatchMutation: any,
  useScheduleMatchMutation: any,
  useReportMatchResultMutation: any,
  useConfirmMatchReportMutation: any,
  useDisputeMatchReportMutation: any,
  useCreateResultsExportMutation: any,
  useDownloadResultsQuery: any,
  useLazyDownloadResultsQuery: any,
  useGetPageAssetQuery: any,
  useLazyGetPageAssetQuery: any,
  useListThreadsQuery: any,
  useLazyListThreadsQuery: any,
  useGetThreadQuery: any,
  useLazyGetThreadQuery: any,
  useGetDirectThreadQuery: any,
  useLazyGetDirectThreadQuery: any,
  useListRoomsQuery: any,
  useLazyListRoomsQuery: any,
  useListMessagesQuery: any,
  useLazyListMessagesQuery: any,
  useSendMessageMutation: any,
  useGetMessageQuery: any,
  useLazyGetMessageQuery: any,
  useMarkThreadReadMutation: any,
  useCountUnreadMessagesQuery: any,
  useLazyCountUnreadMessagesQuery: any,
  useListMutedUsersQuery: any,
  useLazyListMutedUsersQuery: any,
  useMuteUserMutation: any,
  useUnmuteUserMutation: any,
  useCreateReportMutation: any,
  useListReportTargetsQuery: any,
  useLazyListReportTargetsQuery: any,
  useListEventReportsQuery: any,
  useLazyListEventReportsQuery: any,
  useListOwnReportsQuery: any,
  useLazyListOwnReportsQuery: any,
  useUpdateReportMutation: any,
  useGetReportImageQuery: any,
  useLazyGetReportImageQuery: any,
  useGetSignInOptionsQuery: any,
  useLazyGetSignInOptionsQuery: any,
  useSignInWithEmailMutation: any,
  useStartProviderSignInMutation: any,
  useHandleProviderCallbackQuery: any,
  useLazyHandleProviderCallbackQuery: any,
  useSignInWithProviderMutation: any,
  useRefreshTokensMutation: any,
  useSignOutMutation: any,
  useGetAccountQuery: any,
  useLazyGetAccountQuery: any,
  useUpdateAccountMutation: any,
  useDeleteAccountMutation: any,
  useGetDeletionPreviewQuery: any,
  useLazyGetDeletionPreviewQuery: any,
  useUploadAvatarMutation: any,
  useDeleteAvatarMutation: any,
  useGetAvatarQuery: any,
  useLazyGetAvatarQuery: any,
  useGetStatsQuery: any,
  useLazyGetStatsQuery: any,
  useGetAchievementsQuery: any,
  useLazyGetAchievementsQuery: any,
  useSelectTitleMutation: any,
  useGetAnalyticsQuery: any,
  useLazyGetAnalyticsQuery: any,
  useGetUserProfileQuery: any,
  useLazyGetUserProfileQuery: any,
  useListMatchHistoryQuery: any,
  useLazyListMatchHistoryQuery: any;
