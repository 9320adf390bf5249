import fc from 'fast-check';
import { applyPlanChange } from '../../src/shared/domain/planChange';
import { groupTasksByMilestone } from '../../src/shared/domain/planRules';
import { expectInvariants } from './invariants';
import {
  assertProperty,
  createSimulatedPhone,
  stepsArbitrary,
} from './simulatedPhone';

const RUN_COUNT = 40;

/** Runs `checkStep(phone, step)`, which must run the step, for each step of random sequences. */
function assertForEachStep(checkStep) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const phone = await createSimulatedPhone();
    for (const step of steps) {
      await checkStep(phone, step);
    }
  });
  return assertProperty(property, RUN_COUNT);
}

async function readPlansById({ repository: { projects } }) {
  const plansById = new Map();
  for (const { id } of await projects.listAll()) {
    plansById.set(id, await projects.findPlan(id));
  }
  return plansById;
}

/** The order of tasks is defined only within a section. */
function toSections(plan) {
  const { tasks, ...otherRows } = plan;
  return {
    ...otherRows,
    taskCount: tasks.length,
    sections: groupTasksByMilestone(plan),
  };
}

function listRows(records) {
  const { ideas, projects, milestones, tasks } = records;
  return [...ideas, ...projects, ...milestones, ...tasks];
}

function omitUpdatedAt(row) {
  return { ...row, updatedAt: undefined };
}

it('keeps the invariants after every step', () =>
  assertForEachStep(async (phone, step) => {
    await phone.runStep(step);
    expectInvariants(await phone.readRecords());
  }));

it('patches a cached plan to equal a new read', () =>
  assertForEachStep(async (phone, step) => {
    const plansById = await readPlansById(phone);
    const change = await phone.runStep(step);
    if (change) {
      const patchedPlan = applyPlanChange(
        plansById.get(change.projectId),
        change,
      );
      const storedPlan = await phone.repository.projects.findPlan(
        change.projectId,
      );
      expect(toSections(patchedPlan)).toEqual(toSections(storedPlan));
    }
  }));

it('returns every row to its earlier values on undo', () =>
  assertForEachStep(async (phone, step) => {
    const rowsBefore = listRows(await phone.readRecords());
    const change = await phone.runStep(step);
    // Only some steps are undone, so that the plans still grow.
    const shouldUndo =
      step.actionName !== 'undo' && step.input.secondIndex % 2 === 0;
    if (change && shouldUndo) {
      await phone.runStep({ actionName: 'undo', input: step.input });
      const rowsAfter = listRows(await phone.readRecords());
      expect(rowsAfter.map(omitUpdatedAt)).toEqual(
        rowsBefore.map(omitUpdatedAt),
      );
    }
  }));

it('advances updatedAt on every row that a step changes', () =>
  assertForEachStep(async (phone, step) => {
    const rowsBefore = listRows(await phone.readRecords());
    await phone.runStep(step);
    for (const row of listRows(await phone.readRecords())) {
      const rowBefore = rowsBefore.find(({ id }) => id === row.id);
      if (rowBefore && row.updatedAt <= rowBefore.updatedAt) {
        expect(row).toEqual(rowBefore);
      }
    }
  }));
