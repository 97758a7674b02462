import type { FeedbackKind, Haptics } from '../src/services/haptics/types';

export interface FakeHaptics extends Haptics {
  readonly playedKinds: FeedbackKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: FeedbackKind[] = [];
  return {
    playedKinds,
    playFeedback(kind) {
      playedKinds.push(kind);
    },
  };
}
