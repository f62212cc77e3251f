/** What lapses soonest comes first: a question, an item that is due, a rest of a plan, a notice. */
const MOST_USEFUL_FIRST = ['shift', 'travel', 'dueItem', 'resume', 'nextItem'] as const;

type CardKind = (typeof MOST_USEFUL_FIRST)[number];

/** The one card to stand under the chips, out of those that have something to say now. */
export const mostUsefulCard = <Card>(
  cards: Partial<Record<CardKind, Card | false | null>>,
): Card | null => MOST_USEFUL_FIRST.map((kind) => cards[kind]).find(Boolean) || null;
