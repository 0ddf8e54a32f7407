import { drawingModel, setTracing, SHAPES, type Tracing } from '@billetwise/core';
import { useCallback, type ReactNode } from 'react';
import { ZoomCanvas } from '@/components/capture/zoom-canvas';
import { OutlineEditor } from '@/components/outline/outline-editor';
import { Panel } from '@/components/ui/panel';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { heldPhoto } from '@/lib/images/held-photos';

/** The outline over its image or, where sizes are typed from an image, that image alone. */
export function OutlinePanel(): ReactNode {
  const sheet = useWorksheet(drawingModel);
  const tracing = useWatch(sheet, ({ outcome }) => outcome.tracing);
  const [unit, photo, drawn] = useWatch(
    sheet,
    ({ inputs }) => [inputs.unit, heldPhoto(inputs.photoId), SHAPES[inputs.shape].drawn] as const,
  );
  const change = useCallback((edited: Tracing) => sheet.update((inputs) => setTracing(inputs, edited)), [sheet]);
  if (!tracing) return photo && <ZoomCanvas label="Your image" photo={photo} />;
  return (
    <Panel>
      <OutlineEditor contours={tracing} onChange={change} unit={unit} photo={photo} hideOverallSize={!drawn} />
    </Panel>
  );
}
