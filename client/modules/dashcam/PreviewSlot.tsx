import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { selectCameraOn, statusChanged } from './slice';
import { useWindowFrame } from './useWindowFrame';

/** Holds the place over which `RecorderHost` lays the camera, and says why when it is off. */
export function PreviewSlot() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const cameraOn = useAppSelector(selectCameraOn);
  const why = useAppSelector(({ dashcam }) =>
    dashcam.hot ? 'previewHot' : dashcam.interrupted ? 'paused' : 'previewOff'
  );
  const { frame, measured } = useWindowFrame();

  useFocusEffect(
    useCallback(() => {
      dispatch(statusChanged({ previewAt: frame }));
      return () => void dispatch(statusChanged({ previewAt: undefined }));
    }, [dispatch, frame])
  );

  return (
    <View {...measured} style={styles.slot}>
      {!cameraOn && (
        <>
          <Icon
            name={why === 'previewHot' ? 'thermometer-alert' : 'video-outline'}
            size={40}
            tone="toastAction"
          />
          <Label type="caption" tone="onToast" centred>
            {t(`dashcam.${why}`)}
          </Label>
        </>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    slot: {
      aspectRatio: 16 / 9,
      padding: SPACE.l,
      gap: SPACE.s,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.toast,
    },
  })
);
