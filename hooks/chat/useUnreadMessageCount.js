export default function useUnreadMessageCount() {
  return 0;
}
