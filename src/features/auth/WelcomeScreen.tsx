import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import {
  BRAND_FIGURE,
  Button,
  Chip,
  ChipGroup,
  FieldRow,
  Footer,
  Highlight,
  LiveArtwork,
  Screen,
  ScrollContent,
  Text,
  TextField,
  useAnnouncement,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DEFAULT_ACCENT, SPACING, useSizeClass } from '../../theme';
import { getAgeRefusal, isAgeAmbiguous, parseBirthYear } from './age';
import { recordAgeRefusal } from './ageGateSlice';

const BIRTHDAY_QUESTION = 'Have you had your birthday this year?';

function Introduction({ isFormExpanded }: { isFormExpanded: boolean }) {
  const { isShort } = useSizeClass();
  const hasPendingShare = useAppSelector(
    state => state.links.shareToken !== null,
  );
  return (
    <View style={styles.introduction}>
      {!(isShort && isFormExpanded) && (
        <LiveArtwork
          {...BRAND_FIGURE}
          size={isShort ? 148 : 226}
          accent={DEFAULT_ACCENT}
        />
      )}
      <Text
        role="heading"
        variant="display"
        style={[styles.name, isShort && styles.compactName]}
      >
        Earmark
      </Text>
      <Text align="center" style={styles.tagline}>
        {hasPendingShare
          ? 'Sign in to hear the song'
          : 'Turn your notes into songs'}
      </Text>
      <Highlight>
        <Text color="onAccent" style={styles.tagline}>
          {hasPendingShare ? 'your friend sent' : 'that stick'}
        </Text>
      </Highlight>
    </View>
  );
}

interface BirthdayQuestionProps {
  answer: boolean | undefined;
  onAnswer: (hasHadBirthday: boolean) => void;
}

function BirthdayQuestion({ answer, onAnswer }: BirthdayQuestionProps) {
  useAnnouncement(BIRTHDAY_QUESTION);
  return (
    <FieldRow label="Birthday">
      <Text style={styles.question}>{BIRTHDAY_QUESTION}</Text>
      <ChipGroup label={BIRTHDAY_QUESTION}>
        <Chip
          label="Yes"
          isSelected={answer === true}
          onPress={() => onAnswer(true)}
        />
        <Chip
          label="Not yet"
          isSelected={answer === false}
          onPress={() => onAnswer(false)}
        />
      </ChipGroup>
    </FieldRow>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const [yearText, setYearText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasHadBirthday, setHasHadBirthday] = useState<boolean>();

  const currentYear = new Date().getFullYear();
  const birthYear = parseBirthYear(yearText, currentYear);
  const needsBirthday =
    birthYear !== null && isAgeAmbiguous(birthYear, currentYear);
  // Asked only after Continue, so that typing does not reveal the cut-off.
  const isBirthdayAsked = needsBirthday && hasSubmitted;
  const isAnswerMissing = needsBirthday && hasHadBirthday === undefined;

  function changeYear(text: string) {
    setYearText(text.replace(/\D/g, '').slice(0, 4));
    setHasSubmitted(false);
    setHasHadBirthday(undefined);
  }

  function submitAge() {
    setHasSubmitted(true);
    if (birthYear === null) {
      return;
    }
    if (isAnswerMissing) {
      Keyboard.dismiss();
      return;
    }
    const ageAnswer = { birthYear, hasHadBirthday };
    const refusal = getAgeRefusal(ageAnswer, currentYear);
    if (refusal) {
      dispatch(recordAgeRefusal(refusal));
    } else {
      navigation.navigate('SignInEmail', { ageAnswer });
    }
  }

  // The form is last, so this keeps it in view when the keyboard opens.
  const scrollToForm = () => scrollRef.current?.scrollToEnd();

  return (
    <Screen>
      <ScrollContent
        ref={scrollRef}
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
      >
        <Introduction isFormExpanded={isBirthdayAsked} />
        <TextField
          label="Born in"
          variant="title"
          placeholder="Year"
          hint="The year you were born."
          error={
            hasSubmitted && birthYear === null
              ? 'Enter all four digits of the year you were born.'
              : null
          }
          value={yearText}
          onChangeText={changeYear}
          onSubmitEditing={submitAge}
          inputMode="numeric"
          autoComplete="off"
        />
        {isBirthdayAsked && (
          <BirthdayQuestion
            answer={hasHadBirthday}
            onAnswer={setHasHadBirthday}
          />
        )}
      </ScrollContent>
      <Footer note="No ads · We never sell your data">
        <Button
          label="Continue"
          disabled={hasSubmitted && isAnswerMissing}
          onPress={submitAge}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  name: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  compactName: { marginTop: SPACING.md },
  tagline: { fontSize: 18, lineHeight: 27 },
  question: { paddingTop: 12 },
});
