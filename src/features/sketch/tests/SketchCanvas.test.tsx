import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createI18n } from '../../../shared/i18n/createI18n';
import { SketchCanvas } from '../components/SketchCanvas';
import { buildStroke, generateZigzag } from './strokeFactory';

describe('SketchCanvas at 4,500 points', () => {
  it.each(['pen', 'eraser'] as const)(
    'renders nothing for 300 moves of the %s',
    async tool => {
      const handleRender = jest.fn();
      render(
        <I18nextProvider i18n={createI18n('en')}>
          <GestureHandlerRootView>
            <Profiler id="canvas" onRender={handleRender}>
              <SketchCanvas
                strokes={[buildStroke(generateZigzag(4500))]}
                settings={{ tool, color: '#0F172A', width: 5 }}
                dispatch={jest.fn()}
              />
            </Profiler>
          </GestureHandlerRootView>
        </I18nextProvider>,
      );
      const gesture = createGestureController(`sketch-${tool}`);
      await act(async () => {});
      handleRender.mockClear();

      await act(async () => {
        gesture.begin({ x: 10, y: 200 });
        gesture.activate({ x: 10, y: 200 });
        generateZigzag(300, 200).forEach(([x, y]) => gesture.update({ x, y }));
      });

      expect(handleRender).not.toHaveBeenCalled();
      await act(async () => gesture.end());
      expect(handleRender).toHaveBeenCalledTimes(1);
    },
  );
});
