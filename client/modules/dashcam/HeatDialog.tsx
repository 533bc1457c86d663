import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useAppDispatch } from '@/hooks/useStore';
import { startRecording } from './actions';
import { statusChanged } from './slice';

export function HeatDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const decline = () => dispatch(statusChanged({ askingAboutHeat: false }));

  function accept() {
    dispatch(statusChanged({ askingAboutHeat: false, heatAccepted: true }));
    void dispatch(startRecording());
  }

  return (
    <Dialog
      icon="thermometer-alert"
      title={t('dashcam.heatTitle')}
      message={t('dashcam.heatHint')}
      onDismiss={decline}
      actions={[
        { label: t('dashcam.heatAccept'), onPress: accept },
        { label: t('common.cancel'), look: 'plain', onPress: decline },
      ]}
    />
  );
}
