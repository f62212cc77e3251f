/**
 * Text that a spreadsheet would run as a formula, which an export puts an apostrophe before. Papa
 * Parse's own pattern misses one with a line break in it or a space before it. Apostrophes that were
 * typed before a formula get one more, so that an import takes off only ours.
 */
export const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export const unescapedCell = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
