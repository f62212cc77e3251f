import { at } from '@test/rows';
import { setLanguage, t } from '../strings';
import { timeAndDayText } from '../times';

const NOW = at('00:00');
const TOMORROW = '2027-01-08T01:05Z';

const timeOf = (time: string, uses24Hours = true) =>
  timeAndDayText(at(time), NOW, { zone: 'UTC', uses24Hours });

test.each([
  ['es', 24, '15:40', 'Termina a las 15:40'],
  ['es', 24, '01:05', 'Termina a la 01:05'],
  ['es', 24, '00:05', 'Termina a las 00:05'],
  ['es', 24, '11:05', 'Termina a las 11:05'],
  ['es', 24, '13:05', 'Termina a las 13:05'],
  ['es', 24, '21:01', 'Termina a las 21:01'],
  ['es', 12, '13:05', 'Termina a la 1:05\u00a0p.m.'],
  ['es', 12, '00:05', 'Termina a las 12:05\u00a0a.m.'],
  ['es', 24, TOMORROW, 'Termina mañana a la 01:05'],
  ['es', 12, TOMORROW, 'Termina mañana a la 1:05\u00a0a.m.'],
  ['es', 24, '2027-01-06T23:50Z', 'Termina ayer a las 23:50'],
  ['pt', 24, '15:40', 'Termina às 15:40'],
  ['pt', 24, '00:05', 'Termina às 00:05'],
  ['pt', 12, '13:05', 'Termina à 1:05 PM'],
  ['pt', 24, TOMORROW, 'Termina amanhã à 01:05'],
  ['fr', 24, '15:40', 'Fin à 15:40'],
  ['fr', 24, TOMORROW, 'Fin demain à 01:05'],
  ['de', 24, '15:40', 'Endet um 15:40'],
  ['de', 24, TOMORROW, 'Endet morgen um 01:05'],
  ['en', 24, TOMORROW, 'Ends 01:05 tomorrow'],
])('in %s on a %d-hour clock, an end at %s reads %j', (code, hours, time, text) => {
  setLanguage(code, []);
  expect(t('timer.ends', { time: timeOf(time, hours === 24) })).toBe(text);
});

test.each([
  ['es', ['hasta las 15:40', 'hasta la 01:05', 'hasta mañana, 01:05']],
  ['fr', ['fin à 15:40', 'fin à 01:05', 'fin demain 01:05']],
])('in %s, the label of a drag stays brief beside a day', (code, texts) => {
  setLanguage(code, []);
  const times = ['15:40', '01:05', TOMORROW].map((time) => timeOf(time));
  expect(times.map((time) => t('dial.ends', { time }))).toEqual(texts);
});

test('each of two times has its own article, and a name has none', () => {
  setLanguage('pt', []);
  expect(t('dial.arcSpoken', { name: '[a|b] {end} 1:00', start: '01:05', end: '02:00' })).toBe(
    '[a|b] {end} 1:00 da 01:05 às 02:00',
  );
});

test.each([
  ['es', 'viernes 09:15', 'Movida al viernes a las 09:15'],
  ['pt', 'sexta-feira 01:15', 'Movida para sexta-feira à 01:15'],
])('in %s, the article follows a weekday', (code, start, text) => {
  setLanguage(code, []);
  expect(t('plan.moved', { start })).toBe(text);
});
