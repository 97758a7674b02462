import type { Genre } from '../../api/generated';

/** All lengths are fractions of the artwork's size; its centre is (0.5, 0.5). */
export interface Arc {
  radius: number;
  /** Clockwise from three o'clock. */
  startDegrees: number;
  sweepDegrees: number;
}

export interface ArtworkGeometry {
  arcs: Arc[];
  disc: { x: number; y: number; radius: number };
  centerDotRadius: number;
  strokeWidth: number;
}

interface StepPattern {
  stepCount: number;
  /** The probability that a step is drawn. */
  density: number;
}

const GENRE_PATTERNS: Record<Genre, StepPattern> = {
  drill: { stepCount: 24, density: 0.6 },
  indie_pop: { stepCount: 8, density: 0.7 },
  musical_theatre: { stepCount: 4, density: 0.88 },
  trap: { stepCount: 20, density: 0.42 },
  pop: { stepCount: 6, density: 0.82 },
  rock: { stepCount: 12, density: 0.78 },
  rap: { stepCount: 16, density: 0.5 },
  acoustic: { stepCount: 3, density: 0.8 },
};

const INNER_RADIUS = 0.17;
const OUTER_RADIUS = 0.48;
const DISC = { x: 0.55, y: 0.54, radius: 0.38 };
const MAX_GAP_DEGREES = 14;
const MAX_GAP_RATIO = 0.5;

/** A Lehmer generator: exact in doubles, so every platform draws the same arcs. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function buildRingArcs(
  radius: number,
  { stepCount, density }: StepPattern,
  getRandomValue: () => number,
): Arc[] {
  const stepDegrees = 360 / stepCount;
  const gapDegrees = Math.min(MAX_GAP_DEGREES, stepDegrees * MAX_GAP_RATIO);
  const offsetDegrees = getRandomValue() * stepDegrees * 0.5;
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    radius,
    startDegrees: offsetDegrees + stepIndex * stepDegrees,
    sweepDegrees: stepDegrees - gapDegrees,
  })).filter(() => getRandomValue() < density);
}

function getRingCount(size: number): number {
  if (size < 48) {
    return 4;
  }
  return size < 100 ? 5 : 9;
}

/** `size`, in dp, sets the level of detail: small artwork has fewer rings. */
export function buildArtworkGeometry(
  genre: Genre,
  seed: number,
  size: number,
): ArtworkGeometry {
  const getRandomValue = createRandomGenerator(seed);
  // The server may add a genre that this release does not know.
  const pattern = GENRE_PATTERNS[genre] ?? GENRE_PATTERNS.pop;
  const ringCount = getRingCount(size);
  const ringSpacing = (OUTER_RADIUS - INNER_RADIUS) / (ringCount - 1);
  const arcs = Array.from({ length: ringCount }, (_, ringIndex) =>
    buildRingArcs(
      OUTER_RADIUS - ringIndex * ringSpacing,
      pattern,
      getRandomValue,
    ),
  ).flat();
  return {
    arcs,
    disc: DISC,
    centerDotRadius: Math.max(1.4 / size, 0.017),
    strokeWidth: (size < 100 ? 1 : 1.3) / size,
  };
}

/** The figure of the Welcome screen, the app icon and the launch screen. */
export const BRAND_FIGURE = { genre: 'indie_pop', seed: 2011 } as const;
