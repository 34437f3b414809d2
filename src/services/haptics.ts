import * as Haptics from 'expo-haptics';

/** Haptics are decoration: a phone without a vibrator must not fail the action. */
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playWarningHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreFailure);
}
