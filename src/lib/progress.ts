/**
 * Awaited by a long operation after each chunk, with the completed fraction from 0 to 1. The caller
 * yields to the screen in it, and cancels the operation by throwing.
 */
export type ProgressCallback = (completedFraction: number) => Promise<void>;
