import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector } from '../store/hooks';
import { DARK_COLORS, LIGHT_COLORS, useIsDarkTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { PendingLinkHandler } from './PendingLinkHandler';
import { RootNavigator } from './RootNavigator';

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

export function NavigationRoot() {
  const theme = useIsDarkTheme() ? DARK_THEME : LIGHT_THEME;
  const sessionStatus = useAppSelector(state => state.session.status);
  const [isHomeMounted, setIsHomeMounted] = useState(false);
  if (sessionStatus === 'restoring') {
    return null;
  }

  function updateIsHomeMounted() {
    setIsHomeMounted(navigationRef.getRootState()?.routes[0].name === 'Home');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={updateIsHomeMounted}
      onStateChange={updateIsHomeMounted}
    >
      <RootNavigator />
      {isHomeMounted && sessionStatus === 'signedIn' && <PendingLinkHandler />}
    </NavigationContainer>
  );
}
