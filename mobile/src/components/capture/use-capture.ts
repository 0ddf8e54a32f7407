import { WHOLE_IMAGE, type AnalysisKind, type Crop } from '@billetwise/core';
import { useEffect, useRef, useState } from 'react';
import { analyse, type AnalysisFailure, type ResultOf } from '@/lib/analysis/analyse';
import { serverAnalysis } from '@/lib/analysis/server-analysis';
import { refusalText, type Photo } from '@/lib/images/photo';
import { preparePhoto } from '@/lib/images/prepare-photo';
import { useApi } from '@/providers/session';

export type Phase = 'preparing' | 'uploading' | 'reading';

type Step =
  | { name: 'crop'; problem?: string }
  | { name: 'wait'; phase: Phase; photo?: Photo }
  | { name: 'failed'; failure: AnalysisFailure; photo: Photo };

export interface Capture {
  /** Absent while no image is on its way. */
  step?: Step & { original: Photo; crop: Crop };
  /** Shows the crop, and drops any upload or reading that is under way. */
  cropPhoto(original: Photo, crop?: Crop): void;
  read(original: Photo, crop: Crop): Promise<void>;
  close(): void;
}

/** Takes a picked image through the crop, the upload and the wait for its result. */
export function useCapture<K extends AnalysisKind>(
  kind: K,
  onRead: (photo: Photo, result: ResultOf[K]) => void,
): Capture {
  const api = useApi();
  const [step, setStep] = useState<Capture['step']>();
  const work = useRef<AbortController>(undefined);
  useEffect(() => () => work.current?.abort(), []);

  function leaveFor(next: Capture['step']): void {
    work.current?.abort();
    setStep(next);
  }

  async function read(original: Photo, crop: Crop): Promise<void> {
    leaveFor({ name: 'wait', phase: 'preparing', original, crop });
    const { signal } = (work.current = new AbortController());
    const show = (next: Step): void => void (signal.aborted || setStep({ ...next, original, crop }));

    const photo = await preparePhoto(original, crop).catch((error) =>
      show({ name: 'crop', problem: refusalText(error) }),
    );
    if (!photo || signal.aborted) return;
    show({ name: 'wait', phase: 'uploading', photo });
    const onUploaded = (): void => show({ name: 'wait', phase: 'reading', photo });
    const analysis = await analyse(serverAnalysis(api), kind, photo, { signal, onUploaded });
    if (analysis.status === 'cancelled') return;
    if (analysis.status !== 'read') return show({ name: 'failed', failure: analysis, photo });
    onRead(photo, analysis.result);
  }

  return {
    step,
    read,
    cropPhoto: (original, crop = WHOLE_IMAGE) => leaveFor({ name: 'crop', original, crop }),
    close: () => leaveFor(undefined),
  };
}
