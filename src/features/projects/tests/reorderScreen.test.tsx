import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { flushUpdates, pressButton, pressByRole } from '../../../../test';
import { buildPlan } from './fixtures';
import { openProject, pressMenuAction } from './openProject';

const ROW_HEIGHT = 58;

async function openReorderScreen(plan?: Parameters<typeof openProject>[0]) {
  const app = await openProject(plan);
  await pressMenuAction(/^Reorder/);
  return app;
}

/** Row 0 is the heading "Prepare". */
async function dragHandle(
  fromRow: number,
  toRow: number,
  endState: State = State.END,
) {
  const startY = (fromRow + 0.5) * ROW_HEIGHT;
  const endY = (toRow + 0.5) * ROW_HEIGHT;
  act(() => {
    fireGestureHandler(getByGestureTestId('reorder-pan'), [
      { state: State.BEGAN, y: startY },
      { state: State.ACTIVE, y: startY },
      { state: State.ACTIVE, y: endY },
      { state: endState, y: endY },
    ]);
  });
  await flushUpdates();
}

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

describe('Reorder', () => {
  it('moves a task by dragging its handle', async () => {
    const { readTaskTitles } = await openReorderScreen();

    await dragHandle(1, 2);

    expect(await readTaskTitles('Prepare')).toEqual([
      'Order timber',
      'Measure the plot',
      'Clear the lawn',
    ]);
  });

  it('keeps a dragged task within its section', async () => {
    await openReorderScreen();

    await dragHandle(1, 7);

    expect(getRow('Measure the plot, 3 of 3')).toBeOnTheScreen();
  });

  it('changes nothing when the drag is cancelled', async () => {
    await openReorderScreen();

    await dragHandle(1, 3, State.CANCELLED);

    expect(getRow('Measure the plot, 1 of 3')).toBeOnTheScreen();
  });

  it('reverts the order when the write fails', async () => {
    const { repository } = await openReorderScreen();
    repository.failNextWrite();

    await dragHandle(1, 3);

    expect(getRow('Measure the plot, 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });

  it('moves a task with a screen reader action', async () => {
    await openReorderScreen();
    const row = getRow('Clear the lawn, 3 of 3');
    const action = row.props.accessibilityActions.find(
      ({ label }: { label: string }) => label === 'Move to top',
    );

    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });
    await flushUpdates();

    expect(getRow('Clear the lawn, 1 of 3')).toBeOnTheScreen();
  });

  it('moves a milestone from its sheet', async () => {
    const { readPlan } = await openReorderScreen();
    await pressByRole('radio', 'Milestones');

    await pressButton('Prepare, 1 of 2');
    await pressButton('Move down');

    expect((await readPlan()).milestones).toMatchObject([
      { title: 'Build beds' },
      { title: 'Prepare' },
    ]);
  });

  it('has an empty state for an empty plan', async () => {
    await openReorderScreen(buildPlan());

    expect(screen.getByText('Nothing to reorder')).toBeOnTheScreen();
  });
});
