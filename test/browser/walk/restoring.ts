import { chooseFile, sharedFile } from '../files';
import { goTo, RECORD } from './forms';
import type { Walker } from './Walker';

async function openFiles(walker: Walker) {
  await goTo(walker, 'Statistics');
  await walker.tap(/^Settings$/);
  await walker.tap(/Import and export/);
}

export async function backUpAndRestore(walker: Walker) {
  const { app } = walker;
  await openFiles(walker);
  const { text } = await sharedFile(app, () => walker.tap(/^Back up everything$/));
  await goTo(walker, 'History');
  if (await walker.tap(RECORD)) await walker.tap(/^Delete$/);

  await openFiles(walker);
  await chooseFile(app, text, () => walker.tap(/^Choose a file$/));
  await app.text('Will add').waitFor();
  await walker.tap(/^Bring back$/);
  if (!(await walker.tap(/^Import$/))) return;
  await app.button('Undo the import').waitFor();
  if (walker.oneIn(2)) await walker.tap(/^Undo the import$/);
}
