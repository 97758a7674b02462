import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Asks iOS to keep JavaScript running briefly after the app leaves the foreground. */
export interface Spec extends TurboModule {
  beginTask(): void;
  endTask(): void;
}

// Null on Android, where a foreground service has this role.
export default TurboModuleRegistry.get<Spec>('NativeBackgroundTime');
