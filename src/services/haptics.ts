import * as Haptics from "expo-haptics";

export function signalRecordingChange(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function signalAnswer(isCorrect: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isCorrect ? Success : Warning);
}
