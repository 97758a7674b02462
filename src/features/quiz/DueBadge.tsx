import { StyleSheet } from 'react-native';

import { Highlight, Touchable } from '../../components';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { TOUCH_TARGET_SIZE, useSizeClass } from '../../theme';
import { selectDueCount } from './quizSelectors';

export function DueBadge() {
  const navigation = useAppNavigation();
  const dueCount = useAppSelector(selectDueCount);
  const { isNarrow } = useSizeClass();
  if (dueCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Quiz')}
      style={styles.button}
    >
      <Highlight variant="caption">
        {formatCount(dueCount, 'fact')} {isNarrow ? 'due' : 'due today'}
      </Highlight>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
