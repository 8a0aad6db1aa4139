/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
