import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { PAGE_MARGIN, SPACING } from '../../theme';

/** A virtualised list of rows inside the page margins. */
export function RowList<Item extends { id: string }>(
  props: FlatListProps<Item>,
) {
  return (
    <FlatList
      windowSize={5}
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
  },
});
