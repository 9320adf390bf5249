import type { Point } from '../../../shared/domain/sketch';

const SAMPLES_PER_SECOND = 120;
const SECONDS_PER_WORD = 3;

/** A linear congruential generator, so that `seed` fixes the fixture. */
function createRandom(seed: number) {
  let state = seed;
  return (min: number, max: number) => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/**
 * Models cursive writing with a finger as two oscillations and a drift to the
 * right. Letters are 16 to 44 pt high, and the digitiser adds noise.
 */
function generateWord(random: ReturnType<typeof createRandom>): Point[] {
  const [originX, originY] = [random(20, 120), random(60, 540)];
  const loopsPerSecond = random(3.5, 4.5);
  const phaseShift = random(0.3, 1.6);
  const heightPhase = random(0, 2 * Math.PI);
  const loopWidth = random(4, 9);

  return Array.from(
    { length: SECONDS_PER_WORD * SAMPLES_PER_SECOND },
    (_, index) => {
      const seconds = index / SAMPLES_PER_SECOND;
      const phase = 2 * Math.PI * loopsPerSecond * seconds;
      const amplitude = 15 + 7 * Math.sin(0.37 * phase + heightPhase);
      return [
        originX +
          65 * seconds +
          loopWidth * Math.sin(phase + phaseShift) +
          random(-0.15, 0.15),
        originY + amplitude * Math.sin(phase) + random(-0.15, 0.15),
      ];
    },
  );
}

/** Returns the pointer samples of each word of `seconds` of pen-down writing. */
export function generateHandwriting(seconds: number, seed: number): Point[][] {
  const random = createRandom(seed);
  return Array.from({ length: seconds / SECONDS_PER_WORD }, () =>
    generateWord(random),
  );
}

export function generateCircle(
  [centerX, centerY]: Point,
  radius: number,
): Point[] {
  return Array.from({ length: 121 }, (_, index) => {
    const angle = (index / 120) * 2 * Math.PI;
    return [
      centerX + radius * Math.cos(angle),
      centerY + radius * Math.sin(angle),
    ];
  });
}
