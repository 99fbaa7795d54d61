import * as Haptics from 'expo-haptics';
import type { Device } from './Device';

type HapticKind = Parameters<Device['playHaptic']>[0];

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  work: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  break: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  finish: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_EFFECTS[kind]();
}
