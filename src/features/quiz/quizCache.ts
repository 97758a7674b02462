import { z } from 'zod';

import {
  defineCachedField,
  defineCachedList,
  defineCachedRecord,
} from '../../store/cache/definitions';
import { ALL_CARDS, quizApi } from './quizApi';

const reviewSchema = z.object({
  id: z.string(),
  cardId: z.string(),
  rating: z.enum(['again', 'good']),
  reviewedAt: z.iso.datetime({ offset: true }),
});

export const quizCache = [
  defineCachedList({
    endpoint: quizApi.endpoints.listQuizCards,
    argument: ALL_CARDS,
    schema: z.object({
      id: z.string(),
      songId: z.string(),
      lineIndex: z.number(),
      words: z.array(z.object({ text: z.string(), isKeyTerm: z.boolean() })),
      startMs: z.number(),
      endMs: z.number(),
    }),
    getId: card => card.id,
    compareItems: (first, second) => first.lineIndex - second.lineIndex,
  }),
  defineCachedRecord({
    slice: 'quiz',
    field: 'progressByCardId',
    schema: z.object({
      reviews: z.array(reviewSchema),
      dueAtMs: z.number(),
      isLearned: z.boolean(),
    }),
  }),
  defineCachedRecord({
    slice: 'quiz',
    field: 'pendingReviews',
    schema: reviewSchema,
  }),
  defineCachedField({
    slice: 'quiz',
    field: 'logPosition',
    schema: z.object({ cursor: z.number(), reviewCount: z.number() }),
  }),
];
