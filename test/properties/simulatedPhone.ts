import fc from 'fast-check';
import uuid from 'react-native-uuid';
import { createBackupFile } from '../../src/features/backup/application/createBackupFile';
import { readAllRecords } from '../../src/features/backup/application/readRecords';
import {
  ignoreProgress,
  restoreText,
} from '../../src/features/backup/tests/backupTestSupport';
import { createFakeRepository } from '../fakes/fakeRepository';
import { ACTIONS } from './actions';
import { actionInputArbitrary } from './arbitraries';

const SEED = 20_260_311;

// These are drawn twice as often, so that plans grow despite the deletions.
const FREQUENT_ACTION_NAMES = [
  'createIdea',
  'convertIdea',
  'createMilestone',
  'addTasks',
  'undo',
];

export const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(
      ...Object.keys(ACTIONS),
      ...FREQUENT_ACTION_NAMES,
    ),
    input: actionInputArbitrary,
  }),
  { maxLength: 60, size: 'max' },
);

/** Runs `property` from a fixed seed. */
export function assertProperty(property, runCount) {
  return fc.assert(property.beforeEach(resetIdSequence), {
    seed: SEED,
    numRuns: runCount,
  });
}

/** Steps select records in id order, so a run repeats only if its ids do. */
function resetIdSequence() {
  let idCount = 0;
  jest.spyOn(uuid, 'v4').mockImplementation(() => `id-${(idCount += 1)}`);
}

/** A database that is driven through the use cases. Its clock advances one second a step. */
export async function createSimulatedPhone() {
  const repository = await createFakeRepository();
  let time = Date.UTC(2026, 2, 11);
  let undoableChange;

  /** Resolves with the PlanChange of the step, if it has one. */
  async function runStep({ actionName, input }) {
    time += 1000;
    const now = new Date(time).toISOString();
    const change = await repository.runInTransaction(async transaction => {
      const records = await readAllRecords(transaction);
      return ACTIONS[actionName]({
        context: { transaction, now },
        records,
        input,
        undoableChange,
      });
    });
    undoableChange = actionName === 'undo' ? undefined : change;
    return change;
  }

  return {
    repository,
    runStep,
    async runSteps(steps) {
      for (const step of steps) {
        await runStep(step);
      }
    },
    readRecords: () => readAllRecords(repository),
    async createBackupText() {
      const file = await createBackupFile(
        repository,
        new Date(time),
        ignoreProgress,
      );
      return file.text;
    },
    async restoreBackupText(text) {
      undoableChange = undefined;
      await restoreText(repository, text);
      time = Math.max(time, Date.parse(JSON.parse(text).createdAt));
    },
  };
}
