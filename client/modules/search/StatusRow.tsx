import type { CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const TONES = { free: 'successText', slow: 'warningText', jam: 'dangerText' } as const;

interface StatusRowProps {
  record: CameraStatus;
  awayM?: number;
}

export function StatusRow({ record, awayM }: StatusRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roadName, sectionName, level, avgSpeedKmh, updatedAt } = record;
  const facts = [
    sectionName && roadName,
    // After a freeway's name, a bare distance would read as its kilometre post.
    awayM !== undefined && t('search.away', { distance: format.distance(awayM) }),
    t('search.updatedAt', { time: format.clockTime(Date.parse(updatedAt)) }),
  ];
  return (
    <ListRow
      icon="cctv"
      title={sectionName?.replaceAll('交流道', '') ?? roadName}
      detail={facts.filter(Boolean).join(' · ')}>
      <View accessible style={styles.reading}>
        <Label type="strong">{Math.round(avgSpeedKmh)}</Label>
        <Label type="tiny" tone="muted">
          km/h
        </Label>
        <Label type="label" tone={TONES[level]}>
          {t(`search.levels.${level}`)}
        </Label>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', paddingLeft: SPACE.m, paddingVertical: SPACE.xs },
});
