import type {
  Genre,
  LengthOption,
  Level,
  SongStatus,
  Tier,
} from '../api/generated';

export const GENRE_LABELS: Record<Genre, string> = {
  drill: 'Drill',
  indie_pop: 'Indie-pop',
  musical_theatre: 'Musical theatre',
  trap: 'Trap',
  pop: 'Pop',
  rock: 'Rock',
  rap: 'Rap',
  acoustic: 'Acoustic',
};

export const LEVEL_LABELS: Record<Level, string> = {
  gcse: 'GCSE',
  a_level: 'A Level',
  us_high_school: 'US High School',
  sat: 'SAT',
  other: 'Other',
};

export const LENGTH_LABELS: Record<LengthOption, string> = {
  short: 'Short',
  standard: 'Standard',
  long: 'Long',
};

export const STATUS_LABELS: Record<SongStatus, string> = {
  queued: 'Queued',
  screening_notes: 'Checking',
  writing_lyrics: 'Writing',
  composing: 'Composing',
  screening_lyrics: 'Checking',
  ready: 'Ready',
  blocked: 'Blocked',
  failed: 'Failed',
  hidden: 'Removed',
};

export const TIER_LABELS: Record<Tier, string> = {
  free: 'Free',
  plus: 'Plus',
  pro: 'Plus Pro',
};
