import type { AnalysisKind, Entries, Outcome, PixelSize, Section, ToolModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Page } from '@/components/patterns/page';
import { useBackKey } from '@/hooks/use-back-key';
import { useWorksheet } from '@/hooks/use-worksheet';
import type { ResultOf } from '@/lib/analysis/analyse';
import { holdPhoto } from '@/lib/images/held-photos';
import type { Photo } from '@/lib/images/photo';
import { toolOfType } from '@/lib/tools';
import { useDrafts } from '@/providers/drafts';
import { CropStep } from './crop-step';
import { FailedStep } from './failed-step';
import { PickedContext } from './photo-buttons';
import { useCapture } from './use-capture';
import { WaitStep } from './wait-step';

/** What a tool makes of an image: its inputs when it was read, and when the user marks it or types instead. */
export interface CaptureSubject<K extends AnalysisKind, I extends Entries> {
  kind: K;
  model: ToolModel<I, Outcome & { section?: Section }>;
  cropHint: string;
  markLabel: string;
  fromResult(before: I, photoId: string, result: ResultOf[K]): I;
  toMark(before: I, photoId: string, photo: PixelSize): I;
  toType(before: I, photoId: string): I;
}

function StepPage({ title, onBack, children }: { title: string; onBack: () => void; children: ReactNode }): ReactNode {
  useBackKey(onBack);
  return <Page title={title}>{children}</Page>;
}

/** Shows its children, the tool itself, until a `PhotoButtons` among them picks an image, and again once that is dealt with. */
export function CaptureFlow<K extends AnalysisKind, I extends Entries>({
  subject,
  children,
}: {
  subject: CaptureSubject<K, I>;
  children: ReactNode;
}): ReactNode {
  const { kind, model } = subject;
  const sheet = useWorksheet(model);
  const drafts = useDrafts();

  function begin<T>(make: (before: I, photoId: string, from: T) => I, photo: Photo, from: T): void {
    const before = sheet.getState();
    const inputs = make(before.inputs, holdPhoto(photo), from);
    // Only a finished section is worth an offer to undo. Everything else is carried over.
    if (before.outcome.section) drafts.open(model, inputs);
    else sheet.replace({ inputs, unsaved: true });
    close();
  }

  const { step, cropPhoto, read, close } = useCapture(kind, (photo, result) =>
    begin(subject.fromResult, photo, result),
  );
  if (!step) return <PickedContext value={cropPhoto}>{children}</PickedContext>;

  const { original, crop } = step;
  const cropAgain = (): void => cropPhoto(original, crop);
  return (
    <StepPage title={toolOfType(model.type)?.title ?? ''} onBack={step.name === 'crop' ? close : cropAgain}>
      {step.name === 'crop' && (
        <CropStep
          photo={original}
          firstCrop={crop}
          hint={subject.cropHint}
          problem={step.problem}
          onRead={(chosen) => read(original, chosen)}
          onCancel={close}
        />
      )}
      {step.name === 'wait' && <WaitStep phase={step.phase} photo={step.photo} onCancel={cropAgain} />}
      {step.name === 'failed' && (
        <FailedStep
          failure={step.failure}
          photo={step.photo}
          markLabel={subject.markLabel}
          onRetry={() => read(original, crop)}
          onType={() => begin(subject.toType, step.photo, undefined)}
          onMark={() => begin(subject.toMark, step.photo, step.photo)}
          onCrop={cropAgain}
          onClose={close}
        />
      )}
    </StepPage>
  );
}
