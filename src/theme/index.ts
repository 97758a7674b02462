export * from './accents';
export * from './hooks';
export * from './tokens';
