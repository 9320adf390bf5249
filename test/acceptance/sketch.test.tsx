import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '..';
import { dragPointer } from '../sketchActions';

describe('a sketch needs a stroke', () => {
  it('blocks Save on an empty canvas and says why', async () => {
    const { repository } = await renderApp();
    await pressButton('New sketch');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Draw something before you save.',
    );
    expect(await repository.ideas.count()).toBe(0);
  });

  it('saves after one stroke and lists the idea as a sketch', async () => {
    await renderApp();
    await pressButton('New sketch');
    await pressButton('Save');

    await dragPointer('pen', [
      [10, 10],
      [100, 100],
    ]);
    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Sketch, 11 Mar 2026, Sketch,/ }),
    ).toBeOnTheScreen();
  });
});
