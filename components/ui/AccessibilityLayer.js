import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../state/overlayStore';

/**
 * Hides `children` from VoiceOver and TalkBack while an overlay covers them, because a native view ignores
 * `aria-modal`. `overlayId` identifies the overlay that the layer holds; without it, the layer holds the screens.
 */
export default function AccessibilityLayer({ overlayId, children }) {
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.at(-1) !== overlayId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
