import { create } from 'zustand';

/** `overlayIds` lists the mounted overlays, the topmost last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

/** Puts `overlayId` on top. Returns a function that removes it. */
export function registerOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
}
