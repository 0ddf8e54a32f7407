import type { ReactNode } from 'react';
import { Placeholder } from '@/components/patterns/placeholder';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { Button } from '@/components/ui/button';
import type { Photo } from '@/lib/images/photo';
import { PhotoPreview } from './photo-preview';
import type { Phase } from './use-capture';

const TITLES: Record<Phase, string> = {
  preparing: 'Preparing the image',
  uploading: 'Sending the image',
  reading: 'Reading the sizes',
};

export function WaitStep({ phase, photo, onCancel }: { phase: Phase; photo?: Photo; onCancel: () => void }): ReactNode {
  return (
    <ScrollBody>
      {photo && <PhotoPreview photo={photo} />}
      <Placeholder
        title={TITLES[phase]}
        text="This usually takes a few seconds. The server erases the image afterwards."
      >
        <Button label="Cancel" onPress={onCancel} />
      </Placeholder>
    </ScrollBody>
  );
}
