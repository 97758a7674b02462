import errorTexts from './errorTexts.json';
import type { ErrorCode } from './generated';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'unexpected';

export interface ApiError {
  code: ApiErrorCode;
}

// The annotation fails the type check when a server code has no text.
const ERROR_TEXTS: Record<ApiErrorCode, string[]> = errorTexts;

/** Returns `unexpected` for anything but an error with a known code. */
export function getErrorCode(error: unknown): ApiErrorCode {
  const code = (error as Partial<ApiError> | null | undefined)?.code;
  return code && Object.hasOwn(ERROR_TEXTS, code) ? code : 'unexpected';
}

export function getErrorText(error: unknown): {
  cause: string;
  nextStep: string;
} {
  const [cause, nextStep] = ERROR_TEXTS[getErrorCode(error)];
  return { cause, nextStep };
}

export function getErrorMessage(error: unknown): string {
  return ERROR_TEXTS[getErrorCode(error)].join(' ');
}
