export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
