import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { statusChanged } from './slice';

interface ClipPlayerProps {
  uri: string;
}

export function ClipPlayer({ uri }: ClipPlayerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const ready = status === 'readyToPlay';
  const begun = useRef(false);
  useEffect(() => {
    if (ready && !begun.current) player.play();
    begun.current ||= ready;
  }, [player, ready]);

  useEffect(() => {
    dispatch(statusChanged({ playerHasAudio: Platform.OS === 'ios' }));
    return () => void dispatch(statusChanged({ playerHasAudio: false }));
  }, [dispatch]);

  if (status === 'error') {
    return (
      <Label tone="onToast" centred style={styles.message}>
        {t('dashcam.wontPlay')}
      </Label>
    );
  }
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  message: { padding: SPACE.xl },
});
