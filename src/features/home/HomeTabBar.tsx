import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '../../components';
import type { HomeTab } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
  useSizeClass,
} from '../../theme';

const TABS: { tab: HomeTab; label: string }[] = [
  { tab: 'library', label: 'Library' },
  { tab: 'playlists', label: 'Playlists' },
  { tab: 'quiz', label: 'Quiz' },
];

interface HomeTabBarProps {
  activeTab: HomeTab;
  onSelectTab: (tab: HomeTab) => void;
  onSearch: () => void;
}

export function HomeTabBar({
  activeTab,
  onSelectTab,
  onSearch,
}: HomeTabBarProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { hasLargeText, isNarrow } = useSizeClass();
  return (
    <View style={styles.bar}>
      <View
        role="tablist"
        style={[
          styles.tabs,
          !isNarrow && styles.spacedTabs,
          hasLargeText && styles.wrappedTabs,
        ]}
      >
        {TABS.map(({ tab, label }) => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={label}
            aria-selected={tab === activeTab}
            onPress={() => onSelectTab(tab)}
            style={styles.tab}
          >
            <Text
              variant={isNarrow ? 'compactLabel' : 'label'}
              color={tab === activeTab ? 'text' : 'textMuted'}
            >
              {label}
            </Text>
            {tab === activeTab && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>

      <IconButton icon={Search} label="Search" onPress={onSearch} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', paddingRight: PAGE_MARGIN / 2 },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: PAGE_MARGIN - SPACING.sm,
  },
  wrappedTabs: { flexWrap: 'wrap' },
  spacedTabs: { gap: SPACING.xs },
  tab: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  underline: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    height: 1,
    backgroundColor: colors.text,
  },
}));
