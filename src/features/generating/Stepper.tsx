import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import type { SongStatus, SongSummary } from '../../api/generated';
import {
  FieldRow,
  Highlight,
  Icon,
  ProgressBar,
  Text,
  useAnnouncement,
} from '../../components';
import { getSubjectAccent, SPACING, useSizeClass } from '../../theme';

interface Step {
  status: SongStatus;
  name: string;
  detail?: string;
  progress: number;
}

const STEPS: Step[] = [
  {
    status: 'screening_notes',
    name: 'Checking notes',
    detail: 'A quick safety check',
    progress: 0.08,
  },
  {
    status: 'writing_lyrics',
    name: 'Writing lyrics',
    detail: 'Only from your facts',
    progress: 0.25,
  },
  {
    status: 'composing',
    name: 'Composing',
    detail: 'Melody, band and vocals',
    progress: 0.55,
  },
  {
    status: 'screening_lyrics',
    name: 'Checking lyrics',
    detail: 'One last look',
    progress: 0.9,
  },
  { status: 'ready', name: 'Ready', progress: 1 },
];

type StepState = 'done' | 'now' | 'next' | 'waiting';

function getStepState(index: number, status: SongStatus): StepState {
  if (status === 'queued') {
    return index === 0 ? 'next' : 'waiting';
  }
  const currentIndex = STEPS.findIndex(step => step.status === status);
  if (index < currentIndex || status === 'ready') {
    return 'done';
  }
  return index === currentIndex ? 'now' : 'waiting';
}

function StepMarker({ state }: { state: StepState }) {
  if (state === 'done') {
    return <Icon icon={Check} size={18} color="textMuted" />;
  }
  return state === 'waiting' ? null : (
    <Text variant="compactLabel">{state}</Text>
  );
}

interface StepRowProps {
  step: Step;
  state: StepState;
  /** Set for the current step. */
  accent?: string;
}

function StepRow({ step, state, accent }: StepRowProps) {
  const lineHeight = useSizeClass().isShort ? 38 : 44;
  return (
    <View accessible role="listitem" aria-label={`${step.name}, ${state}`}>
      <FieldRow label={<StepMarker state={state} />} labelHeight={lineHeight}>
        <View style={[styles.name, { minHeight: lineHeight }]}>
          {accent ? (
            <Highlight
              variant="heading"
              accent={accent}
              style={styles.highlight}
            >
              {step.name}
            </Highlight>
          ) : (
            <Text variant="heading" color="textMuted">
              {step.name}
            </Text>
          )}
        </View>
        {(state === 'now' || state === 'next') && (
          <Text variant="caption" color="textMuted" style={styles.detail}>
            {state === 'now' ? step.detail : 'Waiting for its turn'}
          </Text>
        )}
      </FieldRow>
    </View>
  );
}

export function Stepper({ song }: { song: SongSummary }) {
  const currentStep = STEPS.find(step => step.status === song.status);
  useAnnouncement(currentStep?.name);
  return (
    <>
      <ProgressBar
        label="Making your song"
        progress={currentStep?.progress ?? 0}
      />
      <View role="list" style={styles.steps}>
        {STEPS.map((step, index) => (
          <StepRow
            key={step.status}
            step={step}
            state={getStepState(index, song.status)}
            accent={
              step === currentStep ? getSubjectAccent(song.subject) : undefined
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { marginTop: SPACING.md },
  name: { alignItems: 'flex-start', justifyContent: 'center' },
  highlight: { marginLeft: -SPACING.xs },
  detail: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
