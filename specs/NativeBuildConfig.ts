import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getApiUrl(): string;
  getAppVersion(): string;
  isCrashReportingEnabled(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildConfig');
