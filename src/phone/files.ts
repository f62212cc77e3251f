import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileKind, Files } from '@/services/files';

const MIME_TYPES: Record<FileKind, string> = {
  table: 'text/csv',
  // JSON Lines has no registered type, and Android offers only the apps that take the one named.
  backup: 'application/octet-stream',
};

/** On a full iPhone, `file.write` with `append` raises an exception that Swift cannot catch. */
function append(file: File, text: string): number {
  const bytes = new TextEncoder().encode(text);
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
    return bytes.length;
  } finally {
    handle.close();
  }
}

export const files: Files = {
  create(name, kind) {
    // The receiver may read a file after the sheet has closed, so each stays until the next is made.
    const folder = new Directory(Paths.cache, 'shared', kind);
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    return {
      append: (text) => append(file, text),
      share: () => shareAsync(file.uri, { mimeType: MIME_TYPES[kind], dialogTitle: name }),
    };
  },
  // Any type, since apps label a CSV in many ways and the picker greys out the rest.
  choose: async () => (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result,
};
