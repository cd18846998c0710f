import type { Column } from './columns';

function tallyOne(rows: Int32Array, { codes, tallies }: Column) {
  for (let at = 0, end = rows.length; at < end; at++) tallies[codes[rows[at]!]!]!++;
}

/** A count must wait for the one before it of the same code, and meanwhile the processor gets on with other columns. */
function tallyThree(rows: Int32Array, a: Column, b: Column, c: Column) {
  const [codesA, codesB, codesC] = [a.codes, b.codes, c.codes];
  const [talliesA, talliesB, talliesC] = [a.tallies, b.tallies, c.tallies];
  for (let at = 0, end = rows.length; at < end; at++) {
    const row = rows[at]!;
    talliesA[codesA[row]!]!++;
    talliesB[codesB[row]!]!++;
    talliesC[codesC[row]!]!++;
  }
}

/** For each column, how many of these rows have each of its values. */
export function tally(rows: Int32Array, columns: readonly Column[]): number[][] {
  for (const { tallies } of columns) tallies.fill(0);
  let done = 0;
  for (; done + 3 <= columns.length; done += 3)
    tallyThree(rows, columns[done]!, columns[done + 1]!, columns[done + 2]!);
  for (const column of columns.slice(done)) tallyOne(rows, column);
  return columns.map((column) => column.counts());
}
