/**
 * Awaited by a long operation after each chunk, with the completed fraction from 0 to 1. The caller
 * yields to the screen in it, and cancels the operation by throwing.
 */
export type ProgressCallback = (completedFraction: number) => Promise<void>;

/** Maps one step's progress onto the part of the whole operation between `start` and `end`. */
export function scaleProgress(
  onProgress: ProgressCallback | undefined,
  start: number,
  end: number,
): ProgressCallback {
  return async (completedFraction) => onProgress?.(start + completedFraction * (end - start));
}
