const SAMPLE_RATE = 16_000;
const FADE_S = 0.012;

/** Pitch in hertz (0 is a rest) and length in seconds. */
type Note = [number, number];

/** Told apart by rhythm as well as pitch, and pitched above road noise. */
export const MELODIES: Record<string, Note[]> = {
  overspeed: [
    [1320, 0.14],
    [0, 0.07],
    [1320, 0.14],
  ],
  camera: [
    [1568, 0.11],
    [1175, 0.11],
    [1568, 0.11],
    [1175, 0.16],
  ],
  turn: [
    [784, 0.13],
    [1175, 0.24],
  ],
  silence: [[0, 0.6]],
};

function samplesOf([hertz, seconds]: Note): number[] {
  return Array.from({length: Math.round(seconds * SAMPLE_RATE)}, (_, i) => {
    const t = i / SAMPLE_RATE;
    const envelope = Math.min(1, t / FADE_S, (seconds - t) / (3 * FADE_S));
    const phase = 2 * Math.PI * hertz * t;
    return envelope * (0.7 * Math.sin(phase) + 0.15 * Math.sin(2 * phase));
  });
}

/** A mono, 16-bit WAV file. */
export function toWav(melody: Note[]): Buffer {
  const samples = Int16Array.from(melody.flatMap(samplesOf), level =>
    Math.round(level * 0x7fff),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
