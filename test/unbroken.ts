/** The text with its lengths as they are shown, which is with spaces that do not break. */
export const unbroken = (text: string) =>
  text.replace(/\d+ h \d+ m\b|\d+ [hm]\b/g, (length) => length.replaceAll(' ', '\u00a0'));
