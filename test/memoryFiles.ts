import type { ChosenFile } from '@/services/files';

/** Keeps what reaches the share sheet, and has the picker answer with what a test has `offered`. */
export function memoryFiles() {
  const files = {
    shared: [] as { name: string; text: string }[],
    offered: null as ChosenFile | null,
    offer(content: string | Uint8Array) {
      const bytes = Buffer.from(content);
      files.offered = { size: bytes.length, bytes: async () => bytes };
    },
    openSheet: async (file: { name: string; text: string }) => void files.shared.push(file),
    create(name: string) {
      let text = '';
      return {
        append(part: string) {
          text += part;
          return Buffer.byteLength(part);
        },
        share: (): Promise<void> => files.openSheet({ name, text }),
      };
    },
    choose: async (): Promise<ChosenFile | null> => files.offered,
  };
  return files;
}
