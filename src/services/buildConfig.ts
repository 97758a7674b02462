import NativeBuildConfig from '../../specs/NativeBuildConfig';

export interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  isCrashReportingEnabled: boolean;
}

/** Reads the values that Gradle or Xcode compiled into this build. */
export function getBuildConfig(): BuildConfig {
  return {
    apiUrl: NativeBuildConfig.getApiUrl(),
    appVersion: NativeBuildConfig.getAppVersion(),
    isCrashReportingEnabled: NativeBuildConfig.isCrashReportingEnabled(),
  };
}
