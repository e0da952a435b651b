import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

function ignoreHapticError(): void {
  // The call rejects on a device without a vibration motor, which needs no handling.
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreHapticError);
}

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreHapticError);
}
