import type { Sharing } from '@/services/services';

/** A desktop browser has no share sheet, so the text is saved as a file. */
export const download: Sharing['shareText'] = async ({ name, text }) => {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
