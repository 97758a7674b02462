import { StyleSheet } from 'react-native';

import {
  Artwork,
  BRAND_FIGURE,
  Button,
  Footer,
  ScrollContent,
  Text,
  useAnnouncement,
} from '../../components';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DEFAULT_ACCENT, SPACING } from '../../theme';
import type { Round } from './round';

interface RoundSummaryProps {
  round: Round;
  dueCount: number;
  onContinue: () => void;
}

export function RoundSummary({
  round,
  dueCount,
  onContinue,
}: RoundSummaryProps) {
  const navigation = useAppNavigation();
  const score = `${round.firstAttemptCount} of ${round.completedCount} first time`;
  useAnnouncement(score);
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <Artwork {...BRAND_FIGURE} size={160} accent={DEFAULT_ACCENT} />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.score}
        >
          {score}
        </Text>
        <Text color="textMuted" align="center">
          We’ll ask you each one again just before you’d forget it.
        </Text>
      </ScrollContent>
      {dueCount > 0 ? (
        <Footer note={`${formatCount(dueCount, 'fact')} still due`}>
          <Button label="Keep going" onPress={onContinue} />
        </Footer>
      ) : (
        <Footer note="That’s all for today">
          <Button label="Done" onPress={() => navigation.goBack()} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  score: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
