import * as Haptics from 'expo-haptics';

const hapticPlayers = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticKind = keyof typeof hapticPlayers;

export function playHaptic(kind: HapticKind): void {
  void hapticPlayers[kind]();
}
