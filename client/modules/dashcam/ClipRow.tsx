import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { SPACE } from '@/constants/theme';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch } from '@/hooks/useStore';
import type { DashcamClip } from './clip';
import { DeleteClipButton } from './DeleteClipButton';
import { lockToggled } from './slice';
import { useClipWords } from './useClipWords';

interface ClipRowProps {
  clip: DashcamClip;
}

export function ClipRow({ clip }: ClipRowProps) {
  const dispatch = useAppDispatch();
  const { open } = useScreens();
  const { title, facts, lockAction } = useClipWords(clip);
  return (
    <ListRow
      icon={clip.damaged ? 'file-alert' : 'play'}
      title={title}
      detail={facts}
      onPress={() => open('Clip', { clipId: clip.id })}>
      <RoundButton
        icon={clip.locked ? 'lock' : 'lock-open-variant-outline'}
        tone={clip.locked ? 'accentText' : 'muted'}
        label={`${lockAction} ${title}`}
        onPress={() => dispatch(lockToggled(clip.id))}
      />
      <DeleteClipButton clip={clip} style={styles.last} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ last: { marginRight: -SPACE.m } });
