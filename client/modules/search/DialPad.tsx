import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touch } from '@/components/ui/Touch';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppDispatch } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { showToast } from '@/modules/toasts/slice';

const KEYS = [...'123456789*0#'];
const MAX_DIGITS = 20;

interface DialPadProps {
  onClose(): void;
}

/** Hands a typed number to the phone app. The number is kept nowhere. */
export function DialPad({ onClose }: DialPadProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const landscape = useLandscape();
  const [number, setNumber] = useState('');

  function call() {
    openURL(`tel:${encodeURIComponent(number)}`).catch(() =>
      dispatch(showToast(t('search.cannotCall')))
    );
    onClose();
  }

  return (
    <Dialog
      title={t('search.call')}
      onDismiss={onClose}
      actions={[
        { label: t('search.call'), icon: 'phone', disabled: number === '', onPress: call },
        { label: t('common.cancel'), look: 'plain', onPress: onClose },
      ]}>
      <View style={styles.display}>
        <Label
          type={number ? 'road' : 'caption'}
          tone={number ? 'text' : 'muted'}
          aria-live="polite"
          style={styles.number}>
          {number || t('search.callHint')}
        </Label>
        <RoundButton
          icon="backspace-outline"
          label={t('search.deleteDigit')}
          disabled={number === ''}
          onPress={() => setNumber(number.slice(0, -1))}
        />
      </View>
      <View style={styles.keys}>
        {KEYS.map((key) => (
          <Touch
            key={key}
            onPress={() => setNumber((typed) => (typed + key).slice(0, MAX_DIGITS))}
            style={[styles.key, landscape && styles.narrowKey]}>
            <Label type="heading">{key}</Label>
          </Touch>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    display: { flexDirection: 'row', alignItems: 'center' },
    number: { flex: 1 },
    keys: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
    key: {
      flexGrow: 1,
      flexBasis: '30%',
      height: SIZE.control,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
    },
    narrowKey: { flexBasis: '14%' },
  })
);
