import { View } from 'react-native';

import {
  Header,
  Highlight,
  Screen,
  ScreenTitle,
  ScrollContent,
  Text,
  TextButton,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, SPACING } from '../../theme';
import privacySections from './privacySections.json';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const styles = useStyles();
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <ScreenTitle title="Privacy" />
        <View style={styles.summary}>
          <Text variant="heading">No ads. No tracking.</Text>
          <Highlight variant="heading" style={styles.highlight}>
            We never sell your data.
          </Highlight>
        </View>
        {privacySections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="label" color="textMuted">
              {heading}
            </Text>
            {paragraphs.map(paragraph => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </View>
        ))}
        <TextButton
          label="Ask us about your data"
          onPress={() => navigation.navigate('Help', { category: 'question' })}
          style={styles.link}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  highlight: { marginLeft: -SPACING.xs },
  section: {
    gap: SPACING.sm,
    paddingVertical: 20,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  link: { alignSelf: 'flex-start' },
}));
