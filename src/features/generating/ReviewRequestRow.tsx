import { ValueRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ReviewRequestRow({ songId }: { songId: string }) {
  const navigation = useAppNavigation();
  return (
    <ValueRow
      label="Wrong?"
      value="Ask for a review"
      detail="A person will take a look"
      onPress={() =>
        navigation.navigate('Help', { category: 'song_review', songId })
      }
    />
  );
}
