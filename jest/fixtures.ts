import type {
  Account,
  Catalog,
  SongDetail,
  SongLine,
  SongSummary,
  Tier,
  TierLimits,
} from '../src/api/generated';
import { getDeviceTimezone } from '../src/formatting/time';

const HOUR_MS = 3_600_000;
const LINE_DURATION_MS = 4000;

const PLUS_LIMITS: TierLimits = {
  dailyGenerationCount: 15,
  lengthOptions: ['short', 'standard', 'long'],
  minNotesLength: 40,
  maxNotesLength: 12_000,
  hasStems: false,
};

const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    ...PLUS_LIMITS,
    dailyGenerationCount: 3,
    lengthOptions: ['short', 'standard'],
    maxNotesLength: 4000,
  },
  plus: PLUS_LIMITS,
  pro: { ...PLUS_LIMITS, dailyGenerationCount: 30, hasStems: true },
};

export const CATALOG: Catalog = {
  subjects: ['Biology', 'Chemistry', 'History', 'Other'],
  tiers: (['free', 'plus', 'pro'] as const).map(tier => ({
    tier,
    limits: TIER_LIMITS[tier],
  })),
  lengthLimits: [
    { lengthOption: 'short', maxDurationSeconds: 90 },
    { lengthOption: 'standard', maxDurationSeconds: 150 },
    { lengthOption: 'long', maxDurationSeconds: 240 },
  ],
  importLimits: {
    maxFileSizeBytes: 10 * 2 ** 20,
    maxPageCount: 100,
    extensions: ['.txt', '.md', '.docx', '.pdf'],
  },
  maxTitleLength: 80,
  maxDisplayNameLength: 40,
  maxReportCommentLength: 500,
  maxHelpMessageLength: 2000,
};

export function buildAccount({
  tier = 'free',
  remainingCount = TIER_LIMITS[tier].dailyGenerationCount,
  ...overrides
}: Partial<Account> & { remainingCount?: number } = {}): Account {
  return {
    id: 'user-1',
    email: 'student@example.com',
    displayName: 'Student',
    birthYear: 2008,
    timezone: getDeviceTimezone(),
    tier,
    tierExpiresAt: null,
    isTierRenewing: false,
    limits: TIER_LIMITS[tier],
    quota: {
      dailyCount: TIER_LIMITS[tier].dailyGenerationCount,
      remainingCount,
      resetsAt: new Date(Date.now() + 5 * HOUR_MS).toISOString(),
    },
    ...overrides,
  };
}

export function buildSong(overrides: Partial<SongSummary> = {}): SongSummary {
  return {
    id: 'song-1',
    title: 'Cell structure',
    subject: 'Biology',
    level: 'gcse',
    genre: 'indie_pop',
    lengthOption: 'standard',
    status: 'ready',
    blockReason: null,
    seed: 1,
    durationMs: 144_000,
    factCount: 3,
    coveredFactCount: 3,
    sourceSongId: null,
    isShared: false,
    createdAt: '2026-05-01T10:00:00Z',
    updatedAt: '2026-05-01T10:00:00Z',
    ...overrides,
  };
}

/** Line `index` starts at `index` × 4 s. Its last word is the key term. */
export function buildLine(text: string, index: number): SongLine {
  const startMs = index * LINE_DURATION_MS;
  const wordTexts = text.split(' ');
  const wordDurationMs = Math.floor(LINE_DURATION_MS / wordTexts.length);
  return {
    index,
    text,
    startMs,
    endMs: startMs + LINE_DURATION_MS,
    section: 'verse',
    sectionIndex: 0,
    words: wordTexts.map((wordText, wordIndex) => ({
      text: wordText,
      startMs: startMs + wordIndex * wordDurationMs,
      endMs: startMs + (wordIndex + 1) * wordDurationMs,
      isKeyTerm: wordIndex === wordTexts.length - 1,
    })),
  };
}

export function buildSongDetail(
  overrides: Partial<SongDetail> = {},
): SongDetail {
  const lines = [
    'The nucleus controls the cell',
    'Ribosomes make protein',
    'Chloroplasts absorb light',
  ].map(buildLine);
  return { ...buildSong(), lines, ...overrides };
}
