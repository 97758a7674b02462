import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { SectionList, View } from 'react-native';

import {
  Header,
  Icon,
  Screen,
  ScreenTitle,
  Text,
  Touchable,
} from '../../components';
import { createThemedStyles, PAGE_MARGIN, SPACING } from '../../theme';
import credits from './credits.json';
import { fonts, libraries, paragraphs } from './licences.generated.json';

interface Licence {
  name: string;
  licence: string;
  text: string;
}

function resolveText({
  paragraphIndexes,
  ...entry
}: (typeof libraries)[number]): Licence {
  return {
    ...entry,
    text: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
  };
}

const SECTIONS = [
  ...credits,
  { title: 'Fonts', data: fonts.map(resolveText) },
  { title: 'Libraries', data: libraries.map(resolveText) },
];

function LicenceRow({ name, licence, text }: Licence) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}, ${licence}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.button}
      >
        <View style={styles.names}>
          <Text>{name}</Text>
          <Text variant="caption" color="textMuted">
            {licence}
          </Text>
        </View>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={16}
          color="textMuted"
        />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" selectable style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function LicencesScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <Header />
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <ScreenTitle title="Licences" />
            <Text color="textMuted">
              Earmark is built on work that other people shared. Thank you.
            </Text>
          </>
        }
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            variant="label"
            color="textMuted"
            style={styles.sectionTitle}
          >
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => <LicenceRow {...item} />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  sectionTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  row: { borderBottomWidth: 1, borderColor: colors.divider },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  names: { flex: 1 },
  text: {
    marginBottom: SPACING.md,
    paddingLeft: 14,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
