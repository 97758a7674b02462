import { trigger } from 'react-native-haptic-feedback';

import { createFakeHaptics } from '../../../../dev/haptics.fake';
import { createNativeHaptics } from '../native';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

function createNativeFixture() {
  const playedKinds: unknown[] = [];
  jest.mocked(trigger).mockImplementation(type => playedKinds.push(type));
  return { ...createNativeHaptics(), playedKinds };
}

it.each([
  ['native', createNativeFixture],
  ['fake', createFakeHaptics],
])(
  '%s haptics play a different feedback for each kind',
  (_name, createHaptics) => {
    const haptics = createHaptics();

    haptics.playFeedback('selection');
    haptics.playFeedback('impact');
    haptics.playFeedback('success');

    expect(new Set(haptics.playedKinds).size).toBe(3);
  },
);
