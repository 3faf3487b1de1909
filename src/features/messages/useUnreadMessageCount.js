import { useCountUnreadMessagesQuery } from './api';

const useUnreadMessageCount = () => useCountUnreadMessagesQuery().data?.unreadCount ?? 0;

export default useUnreadMessageCount;
