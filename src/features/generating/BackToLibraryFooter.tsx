import { Button, Footer } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function BackToLibraryFooter() {
  const navigation = useAppNavigation();
  return (
    <Footer hasRule={false}>
      <Button
        label="Back to library"
        variant="secondary"
        onPress={() => navigation.popTo('Home', { tab: 'library' })}
      />
    </Footer>
  );
}
