import { useTranslation } from 'react-i18next';
import { JourneyArt } from './JourneyArt';
import { Point, StepFrame, type StepProps } from './StepFrame';

export function IntroStep({ onDone }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepFrame
      step={1}
      art={<JourneyArt />}
      title={t('packages.welcome.title')}
      text={t('packages.welcome.subtitle')}
      action={{ label: t('packages.welcome.start'), onPress: onDone }}>
      <Point icon="directions-fork" text={t('packages.welcome.guidance')} />
      <Point icon="speedometer" text={t('packages.welcome.cameras')} />
      <Point icon="video" text={t('packages.welcome.dashcam')} />
    </StepFrame>
  );
}
