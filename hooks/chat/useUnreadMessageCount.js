import useInbox from './useInbox';

const selectUnreadCount = ({ pages }) => pages[0].totalUnreadCount;

/** The unread messages in all unmuted conversations. */
export default function useUnreadMessageCount() {
  return useInbox({ select: selectUnreadCount }).data ?? 0;
}
