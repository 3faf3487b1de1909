import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

/** Provided by every query that holds an unread count or a latest message. */
export const THREAD_ACTIVITY_TAG = { type: 'Thread', id: 'activity' };
const MUTES_TAG = { type: 'Thread', id: 'mutes' };

const provideThreadTag = (thread) => [{ type: 'Thread', id: thread?.id }];
const MUTE_WRITE = {
  invalidatesTags: (result, error) => (error ? [] : [MUTES_TAG, THREAD_ACTIVITY_TAG]),
};

export const {
  useCountUnreadMessagesQuery,
  useGetDirectThreadQuery,
  useGetMessageQuery,
  useGetThreadQuery,
  useListMutedUsersQuery,
  useListRoomsQuery,
  useMarkThreadReadMutation,
  useMuteUserMutation,
  useSendMessageMutation,
  useUnmuteUserMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    countUnreadMessages: { providesTags: [THREAD_ACTIVITY_TAG] },
    getDirectThread: { providesTags: provideThreadTag },
    getThread: { providesTags: provideThreadTag },
    listMutedUsers: { providesTags: [MUTES_TAG] },
    listRooms: {
      providesTags: (rooms, error, { eventId }) => [
        THREAD_ACTIVITY_TAG,
        { type: 'Group', id: eventId },
      ],
    },
    markThreadRead: {
      invalidatesTags: (result, error) => (error ? [] : [THREAD_ACTIVITY_TAG, 'Notification']),
    },
    muteUser: MUTE_WRITE,
    unmuteUser: MUTE_WRITE,
    sendMessage: {
      // 404 and 409 mean that one side has left the thread.
      invalidatesTags: (message, error) =>
        [404, 409].includes(error?.status) ? ['Thread'] : [THREAD_ACTIVITY_TAG],
    },
  },
});

export const threadList = createPagedList('listThreads', { providesTags: [THREAD_ACTIVITY_TAG] });

/** Pages are ordered newest first. The first page has its live messages at its end. */
export const messageList = createPagedList('listMessages', {
  providesTags: (result, error, { threadId }) => [{ type: 'Message', id: threadId }],
});

export const roomMatchList = createPagedList('listMatches', {
  providesTags: (result, error, { eventId }) => [{ type: 'MatchList', id: eventId }],
});

/** Adds `message` to its thread's cache, and refetches if a message before it was missed. */
export const receiveMessage = (message) => (dispatch) => {
  const { threadId, sequence } = message;
  let hasGap = false;
  dispatch(
    messageList.updatePages({ threadId }, ([{ items }]) => {
      const newestSequence = Math.max(0, ...items.map((item) => item.sequence));
      hasGap = sequence > newestSequence + 1;
      if (sequence > newestSequence) {
        // `unshift` would make the patch clone every item, and so render every row again.
        items.push(message);
      }
    }),
  );
  if (hasGap) {
    dispatch(generatedApi.util.invalidateTags([{ type: 'Message', id: threadId }]));
  }
};

/** Keeps only the newest page, since a refetch requests every cached page again. */
export const dropOlderMessages = (threadId) =>
  generatedApi.util.updateQueryData(messageList.endpoint.name, { threadId }, (draft) => {
    draft.pages.splice(1);
    draft.pageParams.splice(1);
  });
