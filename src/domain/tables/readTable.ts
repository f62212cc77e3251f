import { sum } from '@/core/numbers';
import { asPart, type Steps } from '@/core/steps';
import { findTable } from './findTable';
import { importedRecords } from './importedRecords';
import { readEntries } from './readEntries';
import { survey } from './survey';
import { refusal, type Destination, type TableAnswers, type TableReading } from './tableReading';

/** What a CSV text would add to a device, which it does not change. */
export function* readTable(
  text: string,
  answers: TableAnswers,
  destination: Destination,
): Steps<TableReading> {
  const table = findTable(text, answers.columns);
  if (!table.ok) return table.problem;
  yield 0;
  const dateOrder = yield* asPart(survey(table.value, answers), 0, 0.1);
  if (!dateOrder.ok) return dateOrder.problem;

  const choices = { person: answers.person, dateOrder: dateOrder.value };
  const read = yield* asPart(readEntries(table.value, choices, destination), 0.1, 0.4);
  const rowCount = read.entries.length + sum(Object.values(read.leftOut).map((one) => one.length));
  if (rowCount === 0) return refusal({ cause: 'noRows' });
  if (rowCount === read.leftOut.badStart?.length)
    return refusal(
      read.badStart ? { cause: 'badStarts', ...read.badStart } : { cause: 'noStarts' },
    );

  const { source } = table.value.layout;
  const added = yield* asPart(importedRecords(read, source, destination), 0.4, 1);
  if (!added.ok) return added.problem;
  const assumedZone = read.isLocal ? destination.zone : null;
  return { kind: 'findings', findings: { source, rowCount, assumedZone, ...added.value } };
}
