import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardRow, LinkRow } from '@/components/ui/CardRow';
import { Page } from '@/components/ui/Page';
import { Segmented } from '@/components/ui/Segmented';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useScreens } from '@/hooks/useScreens';
import { DashcamSettings } from '@/modules/dashcam/DashcamSettings';
import { BackgroundNavSetting } from '@/modules/guidance/BackgroundNavSetting';
import { MapDataSetting } from '@/modules/packages/MapDataSetting';
import { DAY_NIGHT_MODES, TOLERANCE_KMH } from '@/modules/settings/slice';
import { useSetting } from '@/modules/settings/useSetting';
import { VolumeRow } from '@/modules/settings/VolumeRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { open } = useScreens();
  const voice = useSetting('voiceOn');
  const cameraAlert = useSetting('cameraAlertOn');
  const tolerance = useSetting('overLimitToleranceKmh');
  const dayNight = useSetting('dayNight');
  return (
    <Page title={t('common.tabs.Settings')} scrolls>
      <Card>
        <SwitchRow label={t('settings.voice')} {...voice} />
        <VolumeRow />
        <SwitchRow label={t('settings.cameraAlert')} {...cameraAlert} />
        <CardRow label={t('settings.tolerance')}>
          <Stepper
            label={t('settings.tolerance')}
            text={`${tolerance.value} km/h`}
            range={TOLERANCE_KMH}
            {...tolerance}
          />
        </CardRow>
      </Card>
      <Card>
        <CardRow label={t('settings.dayNight')}>
          <Segmented
            label={t('settings.dayNight')}
            values={DAY_NIGHT_MODES}
            labelOf={(mode) => t(`settings.modes.${mode}`)}
            {...dayNight}
          />
        </CardRow>
        <BackgroundNavSetting />
      </Card>
      <Card>
        <DashcamSettings />
      </Card>
      <Card>
        <MapDataSetting />
        <LinkRow
          label={t('settings.about')}
          hint={t('settings.aboutHint')}
          onPress={() => open('About')}
        />
      </Card>
    </Page>
  );
}
