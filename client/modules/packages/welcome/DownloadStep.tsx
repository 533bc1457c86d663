import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import type { PillButtonProps } from '@/components/ui/PillButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { checkForUpdate, installMaps } from '../actions';
import { FailureNotice } from '../FailureNotice';
import { shareOf } from '../mapPackage';
import { PassengerPrompt } from '../MobileDataPrompt';
import { packagesActions } from '../slice';
import { factsText, progressText } from '../wording';
import { CoverageArt } from './CoverageArt';
import { selectFirstDownload } from './firstDownload';
import { StepFrame, type StepProps } from './StepFrame';

function DownloadCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { phase, packages, progress } = useAppSelector(selectFirstDownload);
  if (phase === 'looking' || phase === 'unavailable') return null;
  const underWay = phase !== 'offered' && phase !== 'installed';
  const [{ version }] = packages;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Label type="label">
            {factsText(...packages.map(({ region }) => t(`common.regions.${region}`)))}
          </Label>
          <Label type="caption" tone="muted">
            {underWay
              ? factsText(t(`packages.states.${phase}`), progressText(progress))
              : factsText(format.size(progress.totalBytes), t('packages.version', { version }))}
          </Label>
        </View>
        {phase === 'installed' && <Icon name="check-circle" tone="successText" />}
      </View>
      {underWay && (
        <ProgressBar label={t('packages.title')} share={progress.doneBytes / progress.totalBytes} />
      )}
    </Card>
  );
}

export function DownloadStep({ onDone }: StepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { phase, packages, failure } = useAppSelector(selectFirstDownload);

  useEffect(() => void dispatch(checkForUpdate()), [dispatch]);

  const lacking = packages.filter(({ state }) => state !== 'installed').map(({ region }) => region);
  const check = () => dispatch(checkForUpdate());
  const install = () => dispatch(installMaps(...lacking));
  const pause = () =>
    lacking.forEach((region) =>
      dispatch(packagesActions.downloadHeld({ region, state: 'paused' }))
    );

  const skip = { label: t('packages.welcome.skip'), onPress: onDone };
  const resume: PillButtonProps = {
    label: t('packages.welcome.resume'),
    icon: 'play',
    onPress: install,
  };
  const actions: Record<typeof phase, PillButtonProps> = {
    looking: { label: t('packages.welcome.looking'), look: 'tinted', busy: true, onPress: check },
    unavailable: { label: t('common.retry'), icon: 'refresh', onPress: check },
    offered: { label: t('packages.welcome.download'), icon: 'download', onPress: install },
    downloading: {
      label: t('packages.welcome.pause'),
      icon: 'pause',
      look: 'tinted',
      onPress: pause,
    },
    paused: resume,
    awaitingWifi: resume,
    failed: { label: t('common.retry'), icon: 'refresh', onPress: install },
    installed: { label: t('packages.welcome.open'), icon: 'map', onPress: onDone },
  };
  const installed = phase === 'installed';
  // With no address, no second try can succeed.
  const hopeless = failure?.reason === 'no-server';
  const wayOn =
    phase === 'downloading' ? { ...skip, label: t('packages.welcome.meanwhile') } : skip;
  const shares = Object.fromEntries(packages.map((each) => [each.region, shareOf(each)]));

  return (
    <StepFrame
      step={3}
      art={<CoverageArt shares={shares} />}
      title={t(installed ? 'packages.welcome.readyTitle' : 'packages.welcome.mapTitle')}
      text={t(installed ? 'packages.welcome.readyText' : 'packages.welcome.mapText')}
      action={hopeless ? skip : actions[phase]}
      wayOn={installed || hopeless ? undefined : wayOn}>
      <DownloadCard />
      <PassengerPrompt />
      {failure && <FailureNotice failure={failure} />}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.l, gap: SPACE.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: 2 },
});
