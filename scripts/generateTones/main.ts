import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MELODIES } from './melodies';
import { encodeWav, synthesizeMelody } from './synthesis';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/tones');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [tone, melody] of Object.entries(MELODIES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tone}.wav`), encodeWav(synthesizeMelody(melody)));
}
