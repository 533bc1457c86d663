import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { RoundButton } from '@/components/ui/RoundButton';
import { useAppDispatch } from '@/hooks/useStore';
import type { DashcamClip } from './clip';
import { deleteClips } from './filing';
import { useClipWords } from './useClipWords';

interface DeleteClipButtonProps {
  clip: DashcamClip;
  style?: StyleProp<ViewStyle>;
}

export function DeleteClipButton({ clip, style }: DeleteClipButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title } = useClipWords(clip);
  // By id, since a list may hand this row to another clip while the question is open.
  const [askedId, setAskedId] = useState<string>();
  const cancel = () => setAskedId(undefined);
  return (
    <>
      <RoundButton
        icon="delete-outline"
        label={`${t('common.delete')} ${title}`}
        onPress={() => setAskedId(clip.id)}
        style={style}
      />
      {askedId === clip.id && (
        <Dialog
          icon="delete"
          title={t(clip.locked ? 'dashcam.deleteLockedTitle' : 'dashcam.deleteTitle')}
          message={t('dashcam.deleteHint', { clip: title })}
          onDismiss={cancel}
          actions={[
            {
              label: t('common.delete'),
              look: 'danger',
              onPress: () => dispatch(deleteClips([clip])),
            },
            { label: t('common.cancel'), look: 'plain', onPress: cancel },
          ]}
        />
      )}
    </>
  );
}
