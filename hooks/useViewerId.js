import { useAuthStore } from '../state/authStore';

/** The signed-in user's id, or undefined when signed out. */
export default function useViewerId() {
  return useAuthStore((state) => state.credentials?.accountId);
}
