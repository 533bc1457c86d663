// Synthesises the app's sounds. Run `npx tsx dev/sounds/makeTones.ts` after changing one.
import { writeFileSync } from 'node:fs';

const SAMPLES_PER_SECOND = 22_050;
/** A note that starts or stops faster than this clicks. */
const EDGE_S = 0.008;

interface Sound {
  lengthS: number;
  /** The loudest sample, as a share of full scale. */
  peak: number;
  /** The strength of each overtone, the note itself first. */
  harmonics: number[];
  decayPerS: number;
  notes: { atS: number; forS: number; hz: number }[];
}

// The notes lie between 1 and 2 kHz: above road noise, and where a phone's speaker is strong.
const SOUNDS: Record<string, Sound> = {
  // A soft chime, falling a major third.
  camera: {
    lengthS: 0.75,
    peak: 0.55,
    harmonics: [1, 0.25, 0.08],
    decayPerS: 6,
    notes: [
      { atS: 0, forS: 0.45, hz: 1318.5 },
      { atS: 0.2, forS: 0.55, hz: 1046.5 },
    ],
  },
  // Four hard beeps.
  'over-limit': {
    lengthS: 0.75,
    peak: 0.98,
    harmonics: [1, 0, 0.3],
    decayPerS: 0,
    notes: [0, 0.18, 0.36, 0.54].map((atS) => ({ atS, forS: 0.13, hz: 1760 })),
  },
  // Looped under a prompt, to keep other audio ducked.
  silence: { lengthS: 0.5, peak: 0, harmonics: [], decayPerS: 0, notes: [] },
};

function levelAt({ notes, harmonics, decayPerS }: Sound, timeS: number): number {
  let level = 0;
  for (const { atS, forS, hz } of notes) {
    const t = timeS - atS;
    const envelope =
      Math.max(0, Math.min(1, t / EDGE_S, (forS - t) / EDGE_S)) * Math.exp(-decayPerS * t);
    harmonics.forEach((strength, i) => {
      level += envelope * strength * Math.sin(2 * Math.PI * hz * (i + 1) * t);
    });
  }
  return level;
}

function samplesOf(sound: Sound): Int16Array {
  const length = Math.round(sound.lengthS * SAMPLES_PER_SECOND);
  const levels = Array.from({ length }, (_, i) => levelAt(sound, i / SAMPLES_PER_SECOND));
  const gain = (sound.peak * 0x7fff) / (Math.max(...levels.map(Math.abs)) || 1);
  return Int16Array.from(levels, (level) => Math.round(level * gain));
}

function chunk(name: string, ...parts: Uint8Array[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), bytesOf(Uint32Array.of(body.length)), body]);
}

const bytesOf = (values: ArrayBufferView) => new Uint8Array(values.buffer);

/** One channel of 16-bit PCM. */
function wavOf(samples: Int16Array): Buffer {
  const format = [
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLES_PER_SECOND, SAMPLES_PER_SECOND * 2),
    Uint16Array.of(2, 16),
  ];
  return chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', ...format.map(bytesOf)),
    chunk('data', bytesOf(samples))
  );
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(
    new URL(`../../client/assets/sounds/${name}.wav`, import.meta.url),
    wavOf(samplesOf(sound))
  );
}
