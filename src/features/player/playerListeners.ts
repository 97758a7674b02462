import type { AppStartListening } from '../../store/types';

export function registerPlayerListeners(_startListening: AppStartListening) {}
