import * as Haptics from 'expo-haptics';

export const haptics = {
  playCommit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
