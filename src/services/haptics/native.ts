import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function createNativeHaptics(): Haptics {
  return { playFeedback: kind => trigger(FEEDBACK_TYPES[kind]) };
}
