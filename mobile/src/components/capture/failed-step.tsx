import Keyboard from 'lucide-react-native/icons/keyboard';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { AnalysisFailure } from '@/lib/analysis/analyse';
import { UNREACHABLE } from '@/lib/api/client';
import type { Photo } from '@/lib/images/photo';
import { PhotoPreview } from './photo-preview';

const COULD_NOT_READ = 'Could not read; enter sizes manually';

const MESSAGES: Record<AnalysisFailure['status'], string> = {
  unread: COULD_NOT_READ,
  unanswered: COULD_NOT_READ,
  refused: COULD_NOT_READ,
  unreachable: 'A connection is needed to read an image. The two ways below work without one.',
};

interface Props {
  failure: AnalysisFailure;
  photo: Photo;
  markLabel: string;
  onRetry: () => void;
  onType: () => void;
  onMark: () => void;
  onCrop: () => void;
  onClose: () => void;
}

export function FailedStep({ failure: { status, reason }, photo, markLabel, ...on }: Props): ReactNode {
  return (
    <ScrollBody>
      <Notice tone={status === 'unreachable' ? 'warning' : 'error'} text={MESSAGES[status]}>
        {reason && reason !== UNREACHABLE.message ? <Text>{reason}</Text> : null}
        {status !== 'unread' && <Button label="Try again" onPress={on.onRetry} />}
      </Notice>
      <Columns least={240}>
        <Button label="Enter sizes manually" variant="primary" icon={Keyboard} onPress={on.onType} />
        <Button label={markLabel} icon={PencilRuler} onPress={on.onMark} />
      </Columns>
      <PhotoPreview photo={photo} />
      <Columns>
        <Button label="Crop again" variant="ghost" onPress={on.onCrop} />
        <Button label="Use another image" variant="ghost" onPress={on.onClose} />
      </Columns>
    </ScrollBody>
  );
}
