import { indexById } from './backupFormat';

interface PositionedRow {
  id: string;
  position: number;
}

function groupRows<Row>(
  rows: readonly Row[],
  getGroupId: (row: Row) => string,
): Row[][] {
  const groupsById = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groupsById.get(getGroupId(row)) ?? [];
    group.push(row);
    groupsById.set(getGroupId(row), group);
  }
  return [...groupsById.values()];
}

/** Raises each `position` that is not above the one before it. */
function makePositionsAscending<Row extends PositionedRow>(
  rows: readonly Row[],
): Row[] {
  let position = -Infinity;
  return rows.map(row => {
    position = Math.max(row.position, position + 1);
    return position === row.position ? row : { ...row, position };
  });
}

/**
 * Gives the rows of each list distinct positions. Rows that are new to a list
 * follow the rows that it already had. Equal positions keep their local order.
 */
export function resolvePositions<Row extends PositionedRow>(
  localRows: readonly Row[],
  mergedRows: readonly Row[],
  getListId: (row: Row) => string,
): Row[] {
  const localRowsById = indexById(localRows);

  function isNewToList(row: Row): boolean {
    const localRow = localRowsById.get(row.id);
    return localRow === undefined || getListId(localRow) !== getListId(row);
  }

  function getLocalPosition(row: Row): number {
    return (localRowsById.get(row.id) ?? row).position;
  }

  function compareRows(first: Row, second: Row): number {
    return (
      first.position - second.position ||
      getLocalPosition(first) - getLocalPosition(second)
    );
  }

  return groupRows(mergedRows, getListId).flatMap(rows =>
    makePositionsAscending([
      ...rows.filter(row => !isNewToList(row)).sort(compareRows),
      ...rows.filter(isNewToList).sort(compareRows),
    ]),
  );
}
