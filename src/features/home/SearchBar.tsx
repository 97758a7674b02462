import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { Icon, Input, TextButton } from '../../components';
import { createThemedStyles, PAGE_MARGIN } from '../../theme';

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

export function SearchBar({ text, onChangeText, onCancel }: SearchBarProps) {
  const styles = useStyles();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onCancel();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onCancel]),
  );
  return (
    <View style={styles.bar}>
      <Icon icon={Search} size={18} color="textMuted" />
      <Input
        aria-label="Search titles and lyrics"
        placeholder="Titles and lyrics"
        value={text}
        onChangeText={onChangeText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        style={styles.input}
      />
      <TextButton variant="label" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  input: { flex: 1, minWidth: 0 },
}));
