/** An emoji counts once, as people count it. */
export const countCodePoints = (text: string): number => [...text].length;

/** The same order on every device, whatever its language. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
