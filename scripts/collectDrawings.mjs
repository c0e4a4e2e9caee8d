/** Writes the markup of each drawing in `assets/baby/` to a module, since Metro cannot import a file as text. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const INPUT_DIRECTORY = 'assets/baby';
const OUTPUT_PATH = 'src/generated/babyDrawings.ts';

/** The number is the first week that the drawing serves. */
const FILE_NAME_PATTERN = /^(single|twins)-week-(\d\d)\.svg$/;

const drawings = { single: [], twins: [] };
for (const fileName of readdirSync(INPUT_DIRECTORY).sort()) {
  const [, series, firstWeek] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!series) continue;
  const svg = readFileSync(path.join(INPUT_DIRECTORY, fileName), 'utf8').replace(/\r?\n/g, '');
  drawings[series].push({ firstWeek: Number(firstWeek), svg });
}
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `export const BABY_DRAWINGS = ${JSON.stringify(drawings)};\n`);
