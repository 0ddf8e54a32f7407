import {
  COMPONENT_LABELS,
  componentModel,
  setKnownSide,
  setKnownSize,
  SHAPES,
  type ComponentInputs,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { PhotoButtons } from '@/components/capture/photo-buttons';
import { PhotoTips } from '@/components/capture/photo-tips';
import { ZoomCanvas } from '@/components/capture/zoom-canvas';
import { Notice } from '@/components/patterns/notice';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { ChoiceField } from '@/components/worksheet/choice-field';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { heldPhoto } from '@/lib/images/held-photos';
import { PartPhoto } from './part-photo';

const TIPS = [
  'Lay one part on its side, on plain paper',
  'Shoot all of it from straight above, in soft light',
  'Or use its drawing, with every view in frame',
];

function KnownSize({ known }: { known: 'length' | 'size' }): ReactNode {
  const sheet = useWorksheet(componentModel);
  const across = useWatch(sheet, ({ inputs }) => SHAPES[inputs.shape].fields[0].label);
  const options = [
    { value: 'length', label: 'Length' },
    { value: 'size', label: across },
  ] as const;
  return (
    <>
      <ChoiceField
        label="The size that you measured"
        options={options}
        value={known}
        onChange={(side) => sheet.update((inputs) => setKnownSide(inputs, side))}
      />
      <EntryField<ComponentInputs>
        field="knownSize"
        label={COMPONENT_LABELS.knownSize}
        write={(inputs, _, text) => setKnownSize(inputs, text)}
      />
    </>
  );
}

/** Offers to read an image, and afterwards shows what was measured on it. */
export function ImagePanel(): ReactNode {
  const [photo, box, known, by] = useWatch(
    useWorksheet(componentModel),
    ({ inputs: { photoId, measured } }) => [heldPhoto(photoId), measured?.box, measured?.known, measured?.by] as const,
  );
  return (
    <>
      {by === 'reader' && (
        <Notice tone="warning" text="Verify the shape and sizes against the part or its drawing before you buy." />
      )}
      <Panel>
        {photo &&
          (box ? <PartPhoto photo={photo} box={box} known={known} /> : <ZoomCanvas label="Your image" photo={photo} />)}
        {known && photo && (
          <Text variant="small">
            This image gives no scale. Drag the handles to fit the box to the part, then type one size off a caliper.
          </Text>
        )}
        {known && <KnownSize known={known} />}
        <PhotoButtons />
        {!photo && !box && <PhotoTips tips={TIPS} />}
      </Panel>
    </>
  );
}
