export * from './environment';
export * from './FakeApi';
export * from './FakeWebSocket';
export * from './fixtures';
export * from './render';
