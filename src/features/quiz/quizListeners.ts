import type { AppStartListening } from '../../store/types';

export function registerQuizListeners(_startListening: AppStartListening) {}
