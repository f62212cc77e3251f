import { validate, version } from 'uuid';
import { derivedId, idOnDay } from '../derivedId';

test('an id on a day is a well-formed UUID that ends in the day', () => {
  const id = idOnDay(derivedId('repeat', 'a series', 0), '2027-01-09');
  expect([validate(id), version(id), id.slice(-8)]).toEqual([true, 5, '20270109']);
});
