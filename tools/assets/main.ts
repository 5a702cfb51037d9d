import {writeFileSync} from 'node:fs';

import {geoidGrid} from './geoid';
import {ICONS, drawIcon} from './icons';
import {MELODIES, toWav} from './tones';

for (const [name, melody] of Object.entries(MELODIES)) {
  writeFileSync(`src/assets/sounds/${name}.wav`, toWav(melody));
}
for (const [name, style] of Object.entries(ICONS)) {
  writeFileSync(`src/assets/icons/${name}.png`, drawIcon(style));
}
writeFileSync(
  'src/assets/geoid.json',
  `${JSON.stringify(geoidGrid(), null, 2)}\n`,
);
