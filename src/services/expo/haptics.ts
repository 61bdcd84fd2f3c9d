import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

/** Feedback is optional, so a device that cannot play it is not an error. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export const haptics: Haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playImpact: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
};
