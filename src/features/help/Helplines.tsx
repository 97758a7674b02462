import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { FieldGroup, Icon, ValueRow } from '../../components';
import { useShowToast } from '../../store/hooks';

const HELPLINES = [
  {
    region: 'UK',
    name: 'Childline',
    detail: 'Call 0800 1111',
    phoneNumber: '08001111',
  },
  {
    region: 'US',
    name: '988 Lifeline',
    detail: 'Call or text 988',
    phoneNumber: '988',
  },
];

export function Helplines() {
  const showToast = useShowToast();
  return (
    <FieldGroup>
      {HELPLINES.map(({ region, name, detail, phoneNumber }) => (
        <ValueRow
          key={region}
          label={region}
          value={name}
          detail={detail}
          trailing={<Icon icon={Phone} size={18} />}
          onPress={() =>
            Linking.openURL(`tel:${phoneNumber}`).catch(() =>
              showToast(`${detail} from any phone.`),
            )
          }
        />
      ))}
    </FieldGroup>
  );
}
