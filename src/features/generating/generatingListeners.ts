import type { AppStartListening } from '../../store/types';

export function registerGeneratingListeners(
  _startListening: AppStartListening,
) {}
