/** A worklet, because the sketch and Gantt gestures call it on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
