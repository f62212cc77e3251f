import { mostUsefulCard } from '../mostUsefulCard';

test.each([
  [{ shift: null, dueItem: false }, null],
  [{ nextItem: 'Next: Study' }, 'Next: Study'],
  [{ nextItem: 'Next: Study', resume: 'Resume', dueItem: false }, 'Resume'],
  [{ resume: 'Resume', dueItem: 'Start now' }, 'Start now'],
  [{ dueItem: 'Start now', shift: 'Move later' }, 'Move later'],
])('of %j the dial shows %j', (cards, shown) => {
  expect(mostUsefulCard(cards)).toBe(shown);
});
