import { calculateMomentum } from '../domain/momentum';

describe('calculateMomentum', () => {
  it.each([
    [500, 100, 600],
    [-500, -100, 600],
    [4000, 2400, 1800],
  ])(
    'at %i pt/s travels %i pt in %i ms',
    (velocity, distance, durationMilliseconds) => {
      expect(calculateMomentum(velocity, -5000, 5000)).toEqual({
        distance,
        durationMilliseconds,
      });
    },
  );

  it('stops sooner at a limit', () => {
    expect(calculateMomentum(4000, -5000, 400)).toEqual({
      distance: 400,
      durationMilliseconds: 300,
    });
  });

  it('returns null for a release that is already at the limit', () => {
    expect(calculateMomentum(4000, -5000, 0)).toBeNull();
  });

  it('returns null for a slow release', () => {
    expect(calculateMomentum(49, -5000, 5000)).toBeNull();
  });
});
