import { buildCategory } from '../../../../test/factories';
import { selectLeastUsedColor } from '../domain/selectLeastUsedColor';

describe('selectLeastUsedColor', () => {
  it.each([
    { usedColors: [], expectedColor: 'blue' },
    { usedColors: ['blue', 'pink'], expectedColor: 'green' },
    {
      usedColors: ['blue', 'blue', 'green', 'green', 'pink'],
      expectedColor: 'pink',
    },
    { usedColors: ['blue', 'green', 'pink'], expectedColor: 'blue' },
  ])(
    'returns $expectedColor after $usedColors',
    ({ usedColors, expectedColor }) => {
      const categories = usedColors.map(color => buildCategory({ color }));

      expect(selectLeastUsedColor(['blue', 'green', 'pink'], categories)).toBe(
        expectedColor,
      );
    },
  );
});
