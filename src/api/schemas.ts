// Validators for the API data that the offline cache stores.
import { z } from 'zod';

import {
  GENRE_LABELS,
  LENGTH_LABELS,
  LEVEL_LABELS,
  STATUS_LABELS,
} from '../formatting/labels';
import type {
  Account,
  Catalog,
  HarmCategory,
  SongSummary,
  Subject,
} from './generated';

function createKeySchema<Key extends string>(record: Record<Key, unknown>) {
  return z.enum(Object.keys(record) as Key[]);
}

/** For a set that the server may extend without a new release of the app. */
function createOpenEnumSchema<Value extends string>() {
  return z.custom<Value>(value => typeof value === 'string');
}

export const genreSchema = createKeySchema(GENRE_LABELS);
export const levelSchema = createKeySchema(LEVEL_LABELS);
export const lengthOptionSchema = createKeySchema(LENGTH_LABELS);
export const subjectSchema = createOpenEnumSchema<Subject>();

export const songSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  subject: subjectSchema,
  level: levelSchema,
  genre: genreSchema,
  lengthOption: lengthOptionSchema,
  status: createKeySchema(STATUS_LABELS),
  blockReason: createOpenEnumSchema<HarmCategory>().nullable(),
  seed: z.number(),
  durationMs: z.number().nullable(),
  factCount: z.number().nullable(),
  coveredFactCount: z.number().nullable(),
  sourceSongId: z.string().nullable(),
  isShared: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<SongSummary>;

const tierSchema = z.enum(['free', 'plus', 'pro']);

const tierLimitsSchema = z.object({
  dailyGenerationCount: z.number(),
  lengthOptions: z.array(lengthOptionSchema),
  minNotesLength: z.number(),
  maxNotesLength: z.number(),
  hasStems: z.boolean(),
});

export const accountSchema: z.ZodType<Account> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  birthYear: z.number(),
  timezone: z.string(),
  tier: tierSchema,
  tierExpiresAt: z.string().nullable(),
  isTierRenewing: z.boolean(),
  limits: tierLimitsSchema,
  quota: z.object({
    dailyCount: z.number(),
    remainingCount: z.number(),
    resetsAt: z.string(),
  }),
});

export const catalogSchema: z.ZodType<Catalog> = z.object({
  subjects: z.array(subjectSchema),
  tiers: z.array(z.object({ tier: tierSchema, limits: tierLimitsSchema })),
  lengthLimits: z.array(
    z.object({
      lengthOption: lengthOptionSchema,
      maxDurationSeconds: z.number(),
    }),
  ),
  importLimits: z.object({
    maxFileSizeBytes: z.number(),
    maxPageCount: z.number(),
    extensions: z.array(z.string()),
  }),
  maxTitleLength: z.number(),
  maxDisplayNameLength: z.number(),
  maxReportCommentLength: z.number(),
  maxHelpMessageLength: z.number(),
});
