import fc from 'fast-check';
import { buildSeedRecords } from '../../dev/seeds/buildSeedRecords';
import { saveRecords } from '../factories';
import { expectInvariants } from './invariants';
import {
  assertProperty,
  createSimulatedPhone,
  stepsArbitrary,
} from './simulatedPhone';

const RUN_COUNT = 25;

/** Checks two phones that start with the same data and then run their own steps. */
function assertForDivergedPhones(checkPhones) {
  const property = fc.asyncProperty(
    stepsArbitrary,
    stepsArbitrary,
    stepsArbitrary,
    async (commonSteps, localSteps, otherSteps) => {
      const localPhone = await createSimulatedPhone();
      const otherPhone = await createSimulatedPhone();
      await localPhone.runSteps(commonSteps);
      await otherPhone.restoreBackupText(await localPhone.createBackupText());
      await localPhone.runSteps(localSteps);
      await otherPhone.runSteps(otherSteps);
      await checkPhones(localPhone, await otherPhone.createBackupText());
    },
  );
  return assertProperty(property, RUN_COUNT);
}

/** Returns the latest `updatedAt` of each id in `recordSets`. */
function findLatestVersions(...recordSets) {
  const updatedAtById = {};
  for (const { ideas, projects, milestones, tasks } of recordSets) {
    for (const { id, updatedAt } of [
      ...ideas,
      ...projects,
      ...milestones,
      ...tasks,
    ]) {
      if (updatedAt > (updatedAtById[id] ?? '')) {
        updatedAtById[id] = updatedAt;
      }
    }
  }
  return updatedAtById;
}

async function expectEqualRoundTrip(sourcePhone) {
  const emptyPhone = await createSimulatedPhone();
  await emptyPhone.restoreBackupText(await sourcePhone.createBackupText());
  expect(await emptyPhone.readRecords()).toEqual(
    await sourcePhone.readRecords(),
  );
}

describe('restoring into an empty database', () => {
  it('gives equal data after random steps', () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const phone = await createSimulatedPhone();
      await phone.runSteps(steps);
      await expectEqualRoundTrip(phone);
    });
    return assertProperty(property, RUN_COUNT);
  });

  it('gives equal data for the demo data', async () => {
    const phone = await createSimulatedPhone();
    await saveRecords(
      phone.repository,
      buildSeedRecords('demo', new Date(2026, 2, 11)),
    );
    await expectEqualRoundTrip(phone);
  });
});

describe('merging the backup of a diverged database', () => {
  it('keeps the invariants', () =>
    assertForDivergedPhones(async (phone, backupText) => {
      await phone.restoreBackupText(backupText);
      expectInvariants(await phone.readRecords());
    }));

  it('changes nothing the second time', () =>
    assertForDivergedPhones(async (phone, backupText) => {
      await phone.restoreBackupText(backupText);
      const tables = await phone.repository.dumpTables();
      await phone.restoreBackupText(backupText);
      expect(await phone.repository.dumpTables()).toEqual(tables);
    }));

  it('keeps the later version of every record of both sides', () =>
    assertForDivergedPhones(async (phone, backupText) => {
      const localRecords = await phone.readRecords();
      await phone.restoreBackupText(backupText);
      expect(findLatestVersions(await phone.readRecords())).toEqual(
        findLatestVersions(localRecords, JSON.parse(backupText)),
      );
    }));

  it('keeps every local link', () =>
    assertForDivergedPhones(async (phone, backupText) => {
      const { projects } = await phone.readRecords();
      await phone.restoreBackupText(backupText);
      for (const { id, ideaId } of projects.filter(project => project.ideaId)) {
        expect(await phone.repository.projects.findById(id)).toMatchObject({
          ideaId,
        });
      }
    }));
});
