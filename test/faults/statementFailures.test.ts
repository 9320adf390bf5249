import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, type FakeRepository } from '..';
import { DRAFT_TIMEOUT_MS } from '../drafts/draftTestSupport';
import { SAMPLE_RECORDS } from './sampleRecords';
import { WRITE_SCENARIOS, type WriteScenario } from './writeScenarios';

const SAVE_ERROR = 'Could not save. Try again.';

/** Submits with a failure at `statementNumber`, and returns the log of that transaction. */
async function submitWithFailure(
  repository: FakeRepository,
  { submit }: WriteScenario,
  statementNumber: number,
) {
  const { statementLog } = repository;
  const startIndex = statementLog.length;
  repository.failStatement(statementNumber);

  await submit();
  await advanceTime(DRAFT_TIMEOUT_MS);

  // A failed COMMIT is followed by ROLLBACK, so only a successful one is the last statement.
  const statements = statementLog.slice(
    statementLog.indexOf('BEGIN', startIndex),
  );
  const endIndex = statements.findIndex(
    (sql, index) =>
      sql === 'ROLLBACK' ||
      (sql === 'COMMIT' && statements[index + 1] !== 'ROLLBACK'),
  );
  return statements.slice(1, endIndex + 1);
}

// Each attempt fails one statement later, until the failure lies beyond COMMIT.
it.each(WRITE_SCENARIOS)(
  'survives a failure of each statement of $name',
  async scenario => {
    const app = await renderApp({ records: SAMPLE_RECORDS });
    const { repository } = app;
    await scenario.prepare(app);
    await advanceTime(DRAFT_TIMEOUT_MS);
    const tablesBefore = await repository.dumpTables();
    const screenBefore = scenario.readScreen();

    const failedStatements: string[] = [];
    let statements = await submitWithFailure(repository, scenario, 1);
    while (statements.at(-1) === 'ROLLBACK') {
      expect(statements).toHaveLength(failedStatements.length + 2);
      failedStatements.push(statements[failedStatements.length]);
      expect(await repository.dumpTables()).toEqual(tablesBefore);
      expect(scenario.readScreen()).toEqual(screenBefore);
      expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

      statements = await submitWithFailure(
        repository,
        scenario,
        failedStatements.length + 1,
      );
    }

    expect(failedStatements).toEqual(statements);
    expect(failedStatements.at(-1)).toBe('COMMIT');
    expect(await repository.dumpTables()).not.toEqual(tablesBefore);
    expect(screen.queryByText(SAVE_ERROR)).not.toBeOnTheScreen();
  },
);
