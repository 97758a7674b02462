// Replaces the native modules that components import directly.
// Everything else reaches tests as a fake in Services.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const mock = require('react-native-reanimated/mock');
  return {
    ...mock,
    useReducedMotion: () => false,
    useHandler: () => ({ context: {}, doDependenciesDiffer: false }),
    useComposedEventHandler: () => () => {},
    isSharedValue: () => false,
    isWorkletFunction: () => true,
    useFrameCallback: () => useState(() => ({ setActive: () => {} }))[0],
    // The library's mock returns a new object on each render, unlike the real hook.
    useSharedValue: (value: unknown) => useState(mock.useSharedValue(value))[0],
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: () => null,
  Picture: () => null,
  createPicture: () => null,
}));

jest.mock('../src/components/artwork/raster', () => ({
  __esModule: true,
  renderArtworkPng: () => 'cG5n',
  getArtworkUri: () => 'data:image/png;base64,cG5n',
}));
