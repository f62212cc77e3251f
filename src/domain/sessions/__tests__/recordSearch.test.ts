import { dataOf } from '@test/dataOf';
import { aCategory, aRecord } from '@test/rows';
import { searchRecords } from '../recordSearch';

const work = aCategory('Work', 1);

function search(rows, query) {
  const { sessions, categories } = dataOf(work, ...rows);
  return searchRecords(sessions.finished, query, categories).all;
}

test.each([
  ['cafe', 'At the CAFÉ', true],
  ['Café ', 'cafe\u0301', true],
  ['4 chap', 'Chapter\n4', true],
  ['strasse lodz', 'Straße, Łódź', true],
  ['mueller sohne', 'MÜLLER & Söhne', true],
  ['due', 'Duty', false],
  ["mum's", 'Mum’s call', true],
  ['istanbul', 'İSTANBUL', true],
  ['ΟΔΟΣ', 'οδόστρωμα', true],
  ['שלום', 'שָׁלוֹם', true],
  ['勉強 🎓', '🎓数学の勉強', true],
  ['ぷれぜん', 'プレゼン準備', true],
  ['ﾌﾟﾚｾﾞﾝ ２', 'プレゼン2', true],
  ['ふれせん', 'プレゼン準備', false],
  ['"faust" 1-20', '„Faust“, S. 1–20', true],
  ['c++ (', 'C++ (part 2)', true],
  ['.*', 'Anything', false],
  ['chapter 5', 'Chapter 4', false],
  ['draft', null, false],
  ['work', null, true],
  ['draft work', 'Draft', true],
  [' ', null, true],
])('searching for %j finds the note %j: %s', (text, note, isFound) => {
  const record = aRecord(work, '08:00', '09:00', { note });
  expect(search([record], { text })).toEqual(isFound ? [record] : []);
});

test('a category’s records include those of one that was merged into it', () => {
  const namesake = aCategory('Work', 2, { archived: true, mergedInto: work.id });
  const own = [aRecord(work, '06:00', '07:00'), aRecord(namesake, '07:00', '08:00')];
  const notArrived = aRecord(aCategory('Rest', 3), '08:00', '09:00');
  expect(search([namesake, ...own, notArrived], { text: '', categoryId: work.id })).toEqual(own);
});
