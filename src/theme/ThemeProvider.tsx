import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

const IsDarkThemeContext = createContext(false);

/** Subscribes to the system's colour scheme once, so all components change together. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <IsDarkThemeContext value={useColorScheme() === 'dark'}>
      {children}
    </IsDarkThemeContext>
  );
}

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}
