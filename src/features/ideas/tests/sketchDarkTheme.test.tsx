import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { Path } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import {
  buildConvertedIdea,
  buildSketch,
  pressButton,
  renderApp,
} from '../../../../test';

const BLACK = '#0F172A';

function findBackgroundColor(element: ReactTestInstance | null): unknown {
  const color = StyleSheet.flatten(element?.props.style)?.backgroundColor;
  const isOpaque = color !== undefined && color !== 'transparent';
  return isOpaque || !element ? color : findBackgroundColor(element.parent);
}

function listBlackStrokeBackgrounds() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(path => path.props.stroke === BLACK && path.props.d?.includes('L'))
    .map(findBackgroundColor);
}

describe('a black stroke in the dark theme', () => {
  beforeEach(() => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
  });

  it.each([
    { view: 'list', buttonNames: [] },
    { view: 'detail', buttonNames: [/^Greenhouse/] },
    { view: 'editor', buttonNames: [/^Greenhouse/, 'Edit'] },
    { view: 'origin card', buttonNames: [/^Greenhouse/, /^Open/] },
  ])('lies on white in the $view', async ({ buttonNames }) => {
    const { idea, project } = buildConvertedIdea({
      title: 'Greenhouse',
      sketch: buildSketch(),
    });
    await renderApp({ records: { ideas: [idea], projects: [project] } });

    for (const name of buttonNames) {
      await pressButton(name);
    }

    // The list and each screen above it draw the stroke once.
    expect(listBlackStrokeBackgrounds()).toEqual(
      Array(buttonNames.length + 1).fill('#FFFFFF'),
    );
  });
});
