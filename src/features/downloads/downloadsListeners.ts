import type { AppStartListening } from '../../store/types';

export function registerDownloadsListeners(_startListening: AppStartListening) {}
