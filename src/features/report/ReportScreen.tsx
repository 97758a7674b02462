import { Header, Screen } from '../../components';

export function ReportScreen() {
  return (
    <Screen>
      <Header title="Report" />
    </Screen>
  );
}
