import { Header, Screen } from '../../components';

export function QuizScreen() {
  return (
    <Screen>
      <Header title="Quiz" />
    </Screen>
  );
}
