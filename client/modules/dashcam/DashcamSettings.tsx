import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/ui/CardRow';
import { Dialog } from '@/components/ui/Dialog';
import { Stepper } from '@/components/ui/Stepper';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { STORAGE_CAP_MB } from '@/modules/settings/slice';
import { changeCap } from './actions';
import { LoopLength } from './LoopLength';
import { overflow, totalBytes } from './storage';

export function DashcamSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const clips = useAppSelector((state) => state.dashcam.clips);
  const capMB = useAppSelector((state) => state.settings.storageCapMB);
  const [askedMB, setAskedMB] = useState<number>();

  const cancel = () => setAskedMB(undefined);
  const doomed = askedMB ? overflow(clips, askedMB) : [];

  function apply(mb: number) {
    void dispatch(changeCap(mb));
    cancel();
  }

  return (
    <>
      <CardRow label={t('dashcam.loop')}>
        <LoopLength />
      </CardRow>
      <CardRow label={t('dashcam.cap')}>
        <Stepper
          label={t('dashcam.cap')}
          value={capMB}
          text={`${format.count(capMB)} MB`}
          range={STORAGE_CAP_MB}
          onChange={(mb) =>
            mb < capMB && overflow(clips, mb).length > 0 ? setAskedMB(mb) : apply(mb)
          }
        />
      </CardRow>
      {askedMB !== undefined && (
        <Dialog
          icon="delete-alert"
          title={t('dashcam.lowerTitle')}
          message={t('dashcam.lowerHint', {
            count: doomed.length,
            size: format.size(totalBytes(doomed)),
          })}
          onDismiss={cancel}
          actions={[
            { label: t('dashcam.lower'), look: 'danger', onPress: () => apply(askedMB) },
            { label: t('common.cancel'), look: 'plain', onPress: cancel },
          ]}
        />
      )}
    </>
  );
}
