import { queryClient } from '../queryClient';
import { INBOX_KEY } from './queryKeys';

export function findInboxConversation(isMatch) {
  const pages = queryClient.getQueryData(INBOX_KEY)?.pages ?? [];
  return pages.flatMap((page) => page.items).find(isMatch);
}
