import { ZipPassThrough } from "fflate";

interface CrcCalculator {
  update(chunk: Uint8Array): void;
  /** Returns the unsigned CRC-32 of all chunks. Call it once. */
  finish(): number;
}

/** fflate exports its CRC-32 only as part of a zip entry stream. */
export function createCrcCalculator(): CrcCalculator {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  return {
    update: (chunk) => stream.push(chunk),
    finish() {
      stream.push(new Uint8Array(), true);
      return stream.crc >>> 0;
    },
  };
}
