import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is 'success', 'error' or 'info'. `action` is an optional `{label, onPress}`. */
export function showToast(message, { tone = 'success', action } = {}) {
  useToastStore.setState({ toast: { message, tone, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
