// Synthesizes the attention sounds in assets/sounds. Run it again after changing CHIRPS.
import { mkdirSync, writeFileSync } from 'node:fs'

const SAMPLE_RATE_HZ = 22_050
const AMPLITUDE = 0.8 * 0x7fff
const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url)

/** Each chirp repeats one note, which glides from `startHz` to `endHz` with a vibrato. */
const CHIRPS = {
  sparrow: { startHz: 2800, endHz: 4800, vibratoHz: 0, noteMs: 80, gapMs: 70, noteCount: 3 },
  trill: { startHz: 4600, endHz: 3200, vibratoHz: 0, noteMs: 38, gapMs: 18, noteCount: 9 },
  warble: { startHz: 2400, endHz: 3900, vibratoHz: 32, noteMs: 230, gapMs: 80, noteCount: 2 },
  squeak: { startHz: 5000, endHz: 3800, vibratoHz: 70, noteMs: 110, gapMs: 130, noteCount: 2 },
}
const VIBRATO_DEPTH_HZ = 350

const countSamples = durationMs => Math.round((durationMs * SAMPLE_RATE_HZ) / 1000)

/** The envelope starts and ends at zero, so that the note does not click. */
function createNote({ startHz, endHz, vibratoHz, noteMs }) {
  const sampleCount = countSamples(noteMs)
  let phase = 0
  return Array.from({ length: sampleCount }, (_, index) => {
    const progress = index / sampleCount
    const vibrato = Math.sin((2 * Math.PI * vibratoHz * index) / SAMPLE_RATE_HZ)
    const frequencyHz = startHz + (endHz - startHz) * progress + VIBRATO_DEPTH_HZ * vibrato
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ
    return Math.sin(Math.PI * progress) * (0.85 * Math.sin(phase) + 0.15 * Math.sin(2 * phase))
  })
}

/** Encodes `samples`, from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples) {
  const headerByteCount = 44
  const wav = Buffer.alloc(headerByteCount + 2 * samples.length)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // Format chunk size
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28) // Bytes per second
  wav.writeUInt16LE(2, 32) // Bytes per frame
  wav.writeUInt16LE(16, 34) // Bits per sample
  wav.write('data', 36)
  wav.writeUInt32LE(2 * samples.length, 40)
  for (const [index, sample] of samples.entries()) {
    wav.writeInt16LE(Math.round(sample * AMPLITUDE), headerByteCount + 2 * index)
  }
  return wav
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [name, chirp] of Object.entries(CHIRPS)) {
  const noteAndGap = [...createNote(chirp), ...Array(countSamples(chirp.gapMs)).fill(0)]
  const samples = Array(chirp.noteCount).fill(noteAndGap).flat()
  writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), encodeWav(samples))
}
