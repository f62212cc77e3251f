import type { Files } from '@/services/files';

function download(name: string, parts: Blob[]): void {
  const href = URL.createObjectURL(new Blob(parts));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

const askForFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** A download in place of the share sheet, and a file input in place of the picker. */
export const browserFiles: Files = {
  create(name) {
    const parts: Blob[] = [];
    return {
      append(text) {
        const part = new Blob([text]);
        parts.push(part);
        return part.size;
      },
      share: async () => download(name, parts),
    };
  },
  async choose() {
    const file = await askForFile();
    if (!file) return null;
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
