import type { CacheDefinition } from '../../store/cache/definitions';

export const quizCache: CacheDefinition[] = [];
