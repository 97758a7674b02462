export type FeedbackKind = 'selection' | 'impact' | 'success';

export interface Haptics {
  playFeedback(kind: FeedbackKind): void;
}
