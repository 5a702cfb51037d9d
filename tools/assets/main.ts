import {writeFileSync} from 'node:fs';

import {MELODIES, toWav} from './tones';

for (const [name, melody] of Object.entries(MELODIES)) {
  writeFileSync(`src/assets/sounds/${name}.wav`, toWav(melody));
}
