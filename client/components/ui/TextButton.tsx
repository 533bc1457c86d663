import { StyleSheet } from 'react-native';
import { SIZE, type Tone } from '@/constants/theme';
import { Label } from './Label';
import { Touch } from './Touch';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function TextButton({ label, onPress, tone = 'accentText' }: TextButtonProps) {
  return (
    <Touch onPress={() => onPress()} style={styles.target}>
      <Label type="label" tone={tone}>
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
