import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const PACKAGE = 'node_modules/@expo-google-fonts/assistant';
const FOLDER = 'assets/fonts';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'];
const LICENCE_NAME_IDS = [13, 14];

/** Assistant draws Ç as a plain C. Without that glyph, the letter is put together from C and ¸. */
const KEPT = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
  .filter((letter) => !/Ç|\p{Surrogate}/u.test(letter))
  .join('');

async function main(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  await copyFile(`${PACKAGE}/LICENSE_FONT`, `${FOLDER}/LICENSE`);
  for (const weight of WEIGHTS) {
    const name = `Assistant_${weight}.ttf`;
    const font = await readFile(`${PACKAGE}/${weight}/${name}`);
    const mended = await subsetFont(font, KEPT, { preserveNameIds: LICENCE_NAME_IDS });
    await writeFile(`${FOLDER}/${name}`, mended);
    console.log(`${FOLDER}/${name}`);
  }
}

void main();
