import { EmptyState, Footer, Screen, ScrollContent } from '../../components';

export function AgeRefusalScreen() {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          message="You can’t use Earmark yet."
          detail="Come back when you’re a bit older. Good luck with your revision."
        />
      </ScrollContent>
      <Footer note="Nothing has left your phone" />
    </Screen>
  );
}
