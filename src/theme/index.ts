export * from './accents';
export * from './hooks';
export * from './ThemeProvider';
export * from './tokens';
