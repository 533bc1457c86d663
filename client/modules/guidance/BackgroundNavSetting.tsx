import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsChanged } from '@/modules/settings/slice';
import { enableBackgroundNav } from './actions';
import { selectBackgroundAllowed } from './slice';

export function BackgroundNavSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const on = useAppSelector((state) => state.settings.backgroundNav);
  const allowed = useAppSelector(selectBackgroundAllowed);

  function change(wanted: boolean) {
    if (wanted) void dispatch(enableBackgroundNav());
    else dispatch(settingsChanged({ backgroundNav: false }));
  }

  return (
    <>
      <SwitchRow
        label={t('guidance.background.setting')}
        hint={t('guidance.background.battery')}
        value={on}
        onChange={change}
      />
      {on && !allowed && (
        <Notice
          icon="alert"
          tone="warningText"
          text={t('guidance.background.needsAlways')}
          action={{ label: t('common.openSettings'), onPress: location.openSettings }}
          style={styles.inCard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ inCard: { paddingHorizontal: 0 } });
