import { getServices } from "@/services/services";

const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;

/** A mono 16-bit PCM WAV file whose samples are all zero. */
function encodeSilence(seconds: number): Uint8Array<ArrayBuffer> {
  const dataBytes = Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode("data"), 36);
  view.setUint32(40, dataBytes, true);
  return bytes;
}

/** A pause has to be audio, because JavaScript timers stop while the screen is locked. */
export async function getSilenceUri(seconds: number): Promise<string> {
  const { cache } = getServices();
  const path = `silence/${seconds}.wav`;
  if (!(await cache.findFile(path))) await cache.writeFile(path, encodeSilence(seconds));
  const file = await cache.findFile(path);
  if (!file) throw new Error(`${path} is missing from the cache.`);
  return file.uri;
}
