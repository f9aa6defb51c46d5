import { createAccountStore } from './createAccountStore';

/** `drafts` maps conversation ids to unsent text. */
export const draftStore = createAccountStore('drafts', { drafts: {} });

export function useDraft(conversationId) {
  return draftStore.useStore((state) => state.drafts[conversationId] ?? '');
}

export function saveDraft(conversationId, text) {
  // JSON omits an undefined value, so an empty draft takes no storage.
  return draftStore.update(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text || undefined } }));
}
