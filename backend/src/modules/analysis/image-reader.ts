import type { AnalysisKind, ComponentResult, DrawingResult } from '@billetwise/core';

export type ImageReading =
  { status: 'done'; result: DrawingResult | ComponentResult } | { status: 'rejected'; reason: string };

export interface ImageReader {
  /** Is given one image at a time, and must stop its work and reject when the signal aborts. */
  read(image: Buffer, kind: AnalysisKind, signal: AbortSignal): Promise<ImageReading>;
  close?(): void;
}

export const IMAGE_READER = Symbol('image reader');
