import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { HeatDialog } from './HeatDialog';
import { RecordingBadge } from './RecordingBadge';
import { selectCameraOn, selectRecording } from './slice';
import { useWindowFrame } from './useWindowFrame';

function placeWithin(host: LayoutRectangle, { x, y, width, height }: LayoutRectangle) {
  const across = (length: number) => `${(length / host.width) * 100}%` as const;
  const down = (length: number) => `${(length / host.height) * 100}%` as const;
  return {
    left: across(x - host.x),
    top: down(y - host.y),
    width: across(width),
    height: down(height),
  };
}

/**
 * The one camera view. Unmounting it would end the clip, so it lives outside the navigators: over
 * the Dashcam tab's preview while that shows, and otherwise as a speck in a corner.
 */
export function RecorderHost() {
  const { Viewfinder } = useServices().recorder;
  const cameraOn = useAppSelector(selectCameraOn);
  const recording = useAppSelector(selectRecording);
  const previewAt = useAppSelector(({ dashcam }) => dashcam.previewAt);
  const askingAboutHeat = useAppSelector(({ dashcam }) => dashcam.askingAboutHeat);
  const { frame, measured } = useWindowFrame();
  const place = frame && previewAt && placeWithin(frame, previewAt);
  return (
    <>
      <View {...measured} style={[StyleSheet.absoluteFill, styles.untouchable]}>
        {cameraOn && (
          <View collapsable={false} style={[styles.camera, place ?? styles.speck]}>
            <Viewfinder recording={recording} />
            {place && recording && <RecordingBadge />}
          </View>
        )}
      </View>
      {askingAboutHeat && <HeatDialog />}
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  camera: { position: 'absolute', borderRadius: RADIUS.card, overflow: 'hidden' },
  // Android gives a view of no size no surface, and its camera then never starts.
  speck: { left: 0, top: 0, width: 1, height: 1 },
});
