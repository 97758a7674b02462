import { ScrollView, StyleSheet } from 'react-native';

import type { Subject } from '../../api/generated';
import { Chip, ChipGroup } from '../../components';
import { PAGE_MARGIN, SPACING } from '../../theme';

interface SubjectChipsProps {
  subjects: Subject[];
  selectedSubject: Subject | null;
  onSelect: (subject: Subject | null) => void;
}

export function SubjectChips({
  subjects,
  selectedSubject,
  onSelect,
}: SubjectChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <ChipGroup label="Filter songs" style={styles.chips}>
        {[null, ...subjects].map(subject => (
          <Chip
            key={subject}
            label={subject ?? 'All'}
            isSelected={subject === selectedSubject}
            onPress={() => onSelect(subject)}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -PAGE_MARGIN },
  chips: {
    flexWrap: 'nowrap',
    columnGap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
});
