import fc from 'fast-check';
import { SAMPLE_TABLES } from '@test/sampleTables';
import { findingsOf, readingOf } from '@test/tables';
import { rowSchema } from '../../rowSchema';
import { hasValidTimes } from '../../rowTimes';

const PIECES = [
  ...`",;\t|\r\n\0\uFEFF '=:./-+0139TZ📚`,
  ...['""', '\r\n', ' PM', '24:00', '99999', '9999-12-31', '0001-01-01', '03/04/26', '1e309'],
  ...['__proto__', 'constructor', '+14:00', '1999999999', ' '.repeat(70), '1'.repeat(400)],
];

const edit = fc.tuple(fc.nat(2000), fc.nat(12), fc.constantFrom('', ...PIECES));
const damaged = fc
  .tuple(fc.constantFrom(...Object.values(SAMPLE_TABLES)), fc.array(fc.noBias(edit)))
  .map(([lines, edits]) =>
    edits.reduce((text, [place, cut, piece]) => {
      const from = place % (text.length + 1);
      return text.slice(0, from) + piece + text.slice(from + cut);
    }, lines.join('\n')),
  );
const noise = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 200, size: 'max' });

function answerTo(question) {
  if (question.topic === 'columns') return question.guess;
  return question.topic === 'person' ? question.people[0].name : 'monthFirst';
}

test('any text ends in a refusal or in valid rows, which a second import does not add to', () => {
  const outcomes = new Set();
  const zones = fc.constantFrom('UTC', 'America/Santiago', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(fc.oneof({ arbitrary: damaged, weight: 5 }, noise), zones, (text, zone) => {
      const options = { zone };
      let reading = readingOf(text, options);
      while (reading.kind === 'question') {
        const { topic } = reading.question;
        expect(options).not.toHaveProperty(topic);
        outcomes.add(topic);
        options[topic] = answerTo(reading.question);
        reading = readingOf(text, options);
      }
      outcomes.add(reading.kind);
      if (reading.kind === 'refusal') return;

      const { categories, records, leftOut, rowCount } = reading.findings;
      const rows = [...categories, ...records];
      expect(
        rows.filter((row) => !rowSchema.safeParse(row).success || !hasValidTimes(row)),
      ).toEqual([]);
      expect(records.length + new Set(Object.values(leftOut).flat()).size).toBe(rowCount);
      expect(findingsOf(text, { ...options, rows })).toMatchObject({ categories: [], records: [] });
    }),
    { numRuns: 1000 },
  );
  expect([...outcomes].sort()).toEqual(
    expect.arrayContaining(['columns', 'findings', 'person', 'refusal']),
  );
});

test.each(['"', '"a', ',', '\n', ' ', '1:', '\uFEFF', '"a"b,', ', "'])(
  'a flood of %j under a header comes to an end',
  (piece) => {
    const lines = [SAMPLE_TABLES.simpleTimeTracker[0], piece.repeat(100_000)];
    expect(readingOf(lines).kind).toBe('refusal');
  },
);
