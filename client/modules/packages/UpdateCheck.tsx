import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { PillButton } from '@/components/ui/PillButton';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { showToast } from '@/modules/toasts/slice';
import { checkForUpdate } from './actions';
import { FailureNotice } from './FailureNotice';
import { selectPackages, statusOf } from './mapPackage';

export function UpdateCheck() {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const checking = useAppSelector((state) => state.packages.checking);
  const failure = useAppSelector((state) => state.packages.checkFailure);

  async function check() {
    await dispatch(checkForUpdate());
    const state = store.getState();
    const held = selectPackages(state).filter((pack) => pack.state !== 'none');
    const current = held.length > 0 && held.every((pack) => statusOf(pack) === 'installed');
    if (current && !state.packages.checkFailure) dispatch(showToast(t('packages.upToDate')));
  }

  return (
    <View style={styles.check}>
      {failure && <FailureNotice failure={failure} />}
      <PillButton
        look="tinted"
        icon="refresh"
        label={t('packages.check')}
        busy={checking}
        onPress={check}
      />
      <Label type="caption" tone="muted" centred>
        {t('packages.updatesAreFree')}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ check: { gap: SPACE.s } });
