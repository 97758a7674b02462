import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Footer,
  Header,
  OfflineBanner,
  Screen,
  ScreenTitle,
  ScrollContent,
  Text,
} from '../../components';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { SPACING, useSizeClass } from '../../theme';

interface SignInLayoutProps {
  title: string;
  explanation: string;
  action: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  explanation,
  action,
  children,
}: SignInLayoutProps) {
  const { isShort } = useSizeClass();
  // On a small phone the keyboard leaves no room for the title.
  const isTitleHidden = useIsKeyboardVisible() && isShort;
  return (
    <Screen>
      <Header title="Sign in" />
      <OfflineBanner />
      <ScrollContent>
        {!isTitleHidden && <ScreenTitle title={title} />}
        <Text color="textMuted" style={!isTitleHidden && styles.explanation}>
          {explanation}
        </Text>
        {children}
      </ScrollContent>
      <Footer>{action}</Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: SPACING.lg } });
