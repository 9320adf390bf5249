import type { SqlDriver } from './sqlDriver';

// Each table has a partial index with this condition, which the query reads alone.
const COUNT_EMAIL_LISTS = ['ideas', 'projects', 'milestones', 'tasks']
  .map(
    tableName => `SELECT responsible_emails AS emailList, count(*) AS useCount
      FROM ${tableName} WHERE responsible_emails <> '[]'
      GROUP BY responsible_emails`,
  )
  .join(' UNION ALL ');

export async function listUsedEmailAddresses(
  driver: SqlDriver,
): Promise<string[]> {
  const rows = await driver.execute<{ emailList: string; useCount: number }>(
    COUNT_EMAIL_LISTS,
  );
  const useCountByAddress = new Map<string, number>();
  for (const { emailList, useCount } of rows) {
    for (const address of JSON.parse(emailList) as string[]) {
      useCountByAddress.set(
        address,
        (useCountByAddress.get(address) ?? 0) + useCount,
      );
    }
  }
  return [...useCountByAddress]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([address]) => address);
}
