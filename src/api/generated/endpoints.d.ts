// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
declare const injectedRtkApi: any;
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = Health;
export type GetHealthApiArg = void;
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
export type ListCalendarEventsApiResponse = /** status 200 OK */ CalendarEventPage;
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
export type CalendarEvent = {
  id: string;
  title: string;
  gameTitle: string;
  startAt: string;
  endAt: string;
  isOnsite: boolean;
  venue: string | null;
  isCompleted: boolean;
  entryStatus: 'pending' | 'approved' | 'waitlisted' | 'rejected' | 'withdrawn' | 'removed';
};
export type CalendarEventPage = {
  items: CalendarEvent[];
  nextCursor: string | null;
};
export type SignedLink = {
  url: string;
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
export type AvatarUpload = {
  image: Blob;
};
export declare const useGetHealthQuery: any,
  useLazyGetHealthQuery: any,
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
  useUploadAvatarMutation: any,
  useDeleteAvatarMutation: any,
  useGetAvatarQuery: any,
  useLazyGetAvatarQuery: any;
