import type { AppStartListening } from '../../store/types';

export function registerPlansListeners(_startListening: AppStartListening) {}
