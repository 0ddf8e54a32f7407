import { useNetworkState } from 'expo-network';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { APP_NAME } from '@/lib/brand';
import { refusalText, type Photo } from '@/lib/images/photo';
import { interruptedPhoto, pickPhoto, type PhotoSource } from '@/lib/images/pick-photo';

/** Takes a picked image on to its crop. */
export const PickedContext = createContext<((photo: Photo) => void) | undefined>(undefined);

const DENIED = `${APP_NAME} may not use the camera. Allow it in the phone's settings.`;

export function PhotoButtons({ primary }: { primary?: boolean }): ReactNode {
  const onPicked = use(PickedContext);
  const offline = useNetworkState().isConnected === false;
  const [problem, setProblem] = useState<{ text: string; denied?: boolean }>();

  const resume = useEffectEvent((photo?: Photo) => photo && onPicked?.(photo));
  useEffect(() => {
    interruptedPhoto().then(
      (photo) => resume(photo),
      (error) => setProblem({ text: refusalText(error) }),
    );
  }, []);

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    try {
      const picked = await pickPhoto(source);
      if (picked === 'denied') setProblem({ text: DENIED, denied: true });
      else if (picked !== 'cancelled') onPicked?.(picked);
    } catch (error) {
      setProblem({ text: refusalText(error) });
    }
  }

  return (
    <>
      <Columns least={140}>
        <Button
          label="Take photo"
          icon={Camera}
          variant={primary ? 'primary' : 'outline'}
          onPress={() => pick('camera')}
        />
        <Button label="Pick image" icon={ImageIcon} onPress={() => pick('library')} />
      </Columns>
      {problem && (
        <Notice tone="error" text={problem.text}>
          {problem.denied && <Button label="Open settings" onPress={() => Linking.openSettings()} />}
        </Notice>
      )}
      {offline && (
        <Notice
          tone="warning"
          text="A connection is needed to read an image. You can still type the sizes, or mark them on a photo."
        />
      )}
    </>
  );
}
