import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectPackages } from '@/modules/packages/mapPackage';
import { DownloadStep } from '@/modules/packages/welcome/DownloadStep';
import { IntroStep } from '@/modules/packages/welcome/IntroStep';
import { LocationStep } from '@/modules/packages/welcome/LocationStep';
import { settingsChanged } from '@/modules/settings/slice';

type Step = 'intro' | 'location' | 'download';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  // An app that was closed during its first download comes back to it.
  const begun = useAppSelector((root) =>
    selectPackages(root).some(({ state }) => state !== 'none')
  );
  const [step, setStep] = useState<Step>(begun ? 'download' : 'intro');

  if (step === 'intro') return <IntroStep onDone={() => setStep('location')} />;
  if (step === 'location') return <LocationStep onDone={() => setStep('download')} />;
  return <DownloadStep onDone={() => dispatch(settingsChanged({ firstRunDone: true }))} />;
}
