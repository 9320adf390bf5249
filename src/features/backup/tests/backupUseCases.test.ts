import {
  buildCategory,
  buildIdea,
  saveRecords,
} from '../../../../test/factories';
import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import { createBackupFile } from '../application/createBackupFile';
import { countUtf8Bytes, serializeBackup } from '../domain/serializeBackup';
import {
  buildBackupText,
  buildRecords,
  FIXTURE_TEXT,
  ignoreProgress,
  LATER,
  restoreText,
} from './backupTestSupport';

const NOW = new Date(2026, 2, 11, 10);

async function createRepositoryWith(records) {
  const repository = await createFakeRepository();
  await saveRecords(repository, records);
  repository.statementLog.length = 0;
  return repository;
}

function listWriteStatements({ statementLog }) {
  return statementLog.filter(sql => /^(INSERT|UPDATE|DELETE)/.test(sql));
}

describe('createBackupFile', () => {
  it('reads all records in one transaction', async () => {
    const repository = await createRepositoryWith({ ideas: [buildIdea()] });
    await createBackupFile(repository, NOW, ignoreProgress);
    expect(repository.statementLog.map(sql => sql.split(' ')[0])).toEqual([
      'BEGIN',
      ...Array(5).fill('SELECT'),
      'COMMIT',
    ]);
  });

  it('refuses a stored record that a restore would refuse', async () => {
    const repository = await createRepositoryWith({
      ideas: [buildIdea({ responsibleEmails: ['ana@'] })],
    });
    await expect(
      createBackupFile(repository, NOW, ignoreProgress),
    ).rejects.toMatchObject({ code: 'invalidRecord' });
  });

  it('refuses a file above 50 MB, counted in bytes', async () => {
    const body = '€'.repeat(20_000);
    const ideas = Array.from({ length: 834 }, () => buildIdea({ body }));
    const backup = { createdAt: LATER, records: buildRecords({ ideas }) };
    await expect(serializeBackup(backup, ignoreProgress)).rejects.toMatchObject(
      { code: 'tooLarge' },
    );
  });

  it('counts the UTF-8 bytes of characters of each length', () => {
    expect(['a', 'ü', '€', '🌱'].map(countUtf8Bytes)).toEqual([1, 2, 3, 4]);
  });
});

describe('restoreBackup', () => {
  it('counts added and updated records', async () => {
    const [olderIdea, sameIdea, newIdea] = [
      buildIdea(),
      buildIdea(),
      buildIdea(),
    ];
    const repository = await createRepositoryWith({
      ideas: [olderIdea, sameIdea],
    });
    const ideas = [{ ...olderIdea, updatedAt: LATER }, sameIdea, newIdea];
    expect(
      await restoreText(repository, buildBackupText({ ideas })),
    ).toMatchObject({
      backupCounts: { ideas: 3 },
      addedCounts: { ideas: 1 },
      updatedCounts: { ideas: 1 },
    });
  });

  it('writes nothing the second time, also after remapping a category', async () => {
    const repository = await createRepositoryWith({
      categories: [buildCategory({ name: 'KÜCHE' })],
    });
    await restoreText(repository, FIXTURE_TEXT);
    repository.statementLog.length = 0;
    await restoreText(repository, FIXTURE_TEXT);
    expect(listWriteStatements(repository)).toEqual([]);
  });

  it('inserts 1,000 ideas in 16 statements', async () => {
    const repository = await createFakeRepository();
    const ideas = Array.from({ length: 1000 }, () => buildIdea());
    await restoreText(repository, buildBackupText({ ideas }));
    expect(listWriteStatements(repository)).toHaveLength(16);
  });

  it('leaves the database unchanged when any one statement fails', async () => {
    const [fixtureIdea] = JSON.parse(FIXTURE_TEXT).ideas;
    const records = {
      ideas: [buildIdea({ id: fixtureIdea.id, updatedAt: LATER })],
    };
    const referenceRepository = await createRepositoryWith(records);
    await restoreText(referenceRepository, FIXTURE_TEXT);
    const statementCount = referenceRepository.statementLog.indexOf('COMMIT');
    const repository = await createRepositoryWith(records);
    const tablesBefore = await repository.dumpTables();

    expect(statementCount).toBeGreaterThan(10);
    for (
      let statementNumber = 1;
      statementNumber <= statementCount;
      statementNumber += 1
    ) {
      repository.failStatement(statementNumber);
      await expect(restoreText(repository, FIXTURE_TEXT)).rejects.toThrow(
        'Injected failure',
      );
      expect(await repository.dumpTables()).toEqual(tablesBefore);
    }
  });
});
