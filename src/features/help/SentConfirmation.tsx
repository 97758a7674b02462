import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Footer,
  Icon,
  ScrollContent,
  Text,
  useAnnouncement,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DEFAULT_ACCENT, SPACING } from '../../theme';

const DISC_SIZE = 56;

interface SentConfirmationProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function SentConfirmation({
  title,
  message,
  children,
}: SentConfirmationProps) {
  const navigation = useAppNavigation();
  useAnnouncement(title);
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.disc}>
          <Icon icon={Check} size={28} color="onAccent" />
        </View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {children}
      </ScrollContent>
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.sm },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    backgroundColor: DEFAULT_ACCENT,
  },
});
