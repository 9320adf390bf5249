import { clamp } from '../../../shared/domain/clamp';

/** In points a second. A slower release stops at once, so the next tap counts. */
const MIN_VELOCITY = 50;

// The distance is the release velocity times this many seconds. Faster releases run longer.
const MIN_TRAVEL_SECONDS = 0.2;
const MAX_TRAVEL_SECONDS = 0.6;
const MAX_TRAVEL_VELOCITY = 3000;

/** A cubic ease-out starts at three times its average velocity. */
const INITIAL_VELOCITY_RATIO = 3;

export interface Momentum {
  /** In points, with the sign of the velocity. */
  distance: number;
  durationMilliseconds: number;
}

/**
 * Returns the cubic ease-out that continues a release at `velocity` and stops within
 * the distance limits, or null for no movement.
 */
export function calculateMomentum(
  velocity: number,
  minDistance: number,
  maxDistance: number,
): Momentum | null {
  'worklet';
  const travelSeconds = clamp(
    (MAX_TRAVEL_SECONDS * Math.abs(velocity)) / MAX_TRAVEL_VELOCITY,
    MIN_TRAVEL_SECONDS,
    MAX_TRAVEL_SECONDS,
  );
  const distance = clamp(velocity * travelSeconds, minDistance, maxDistance);
  if (Math.abs(velocity) < MIN_VELOCITY || distance * velocity <= 0) {
    return null;
  }
  return {
    distance,
    durationMilliseconds: (1000 * INITIAL_VELOCITY_RATIO * distance) / velocity,
  };
}
