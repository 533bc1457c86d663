import { useEffect } from 'react';
import { useScreens } from '@/hooks/useScreens';
import { useAppSelector } from '@/hooks/useStore';
import { ClipDetail } from '@/modules/dashcam/ClipDetail';
import type { ScreenProps } from '@/types/navigation';

export function ClipScreen({ route: { params } }: ScreenProps<'Clip'>) {
  const { back } = useScreens();
  const clip = useAppSelector(({ dashcam }) =>
    dashcam.clips.find(({ id }) => id === params.clipId)
  );
  useEffect(() => {
    if (!clip) back();
  }, [clip, back]);
  return clip && <ClipDetail clip={clip} onBack={back} />;
}
