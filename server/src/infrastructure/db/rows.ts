import { ApiError } from '@frostcall/contract';

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, received 0');
  return row;
}

/** Returns the first row, or throws the 404 for a record that is absent or out of scope. */
export function getRowOrNotFound<Row>(rows: Row[], recordName: string): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found', `${recordName} not found`);
  return row;
}
