import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { runningTime } from './clip';

/** The length of the clip so far, in a corner of the preview. */
export function RecordingBadge() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const styles = useStyles();
  const writing = useAppSelector(({ dashcam }) => dashcam.camera === 'recording');
  const clip = useAppSelector(({ dashcam }) => dashcam.unfiled.at(-1));

  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const seconds = clip ? Math.max(0, Math.floor((now - Date.parse(clip.startedAt)) / 1000)) : 0;
  return (
    <View style={styles.badge}>
      <Icon name="circle" size={14} tone={writing ? 'danger' : 'signGrey'} />
      <Label type="label" tone="onToast" style={styles.time}>
        {writing ? runningTime(seconds) : t('dashcam.starting')}
      </Label>
      {clip?.locked && <Icon name="lock" size={16} tone="onToast" />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      left: SPACE.m,
      bottom: SPACE.m,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toast,
    },
    time: { fontVariant: ['tabular-nums'] },
  })
);
