import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { answerBackgroundOffer, startTrip } from '../actions';
import { selectCanGuide, selectRemembered } from '../slice';

/** The first Start offers background guidance. */
export function StartButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canGuide = useAppSelector(selectCanGuide);
  const settled = useAppSelector(
    (state) => selectRemembered(state).backgroundOffered || state.settings.backgroundNav
  );
  const [offering, setOffering] = useState(false);

  function answer(accepted: boolean) {
    setOffering(false);
    void dispatch(answerBackgroundOffer(accepted));
  }

  return (
    <>
      <PillButton
        icon="navigation"
        label={t('guidance.preview.start')}
        disabled={!canGuide}
        onPress={() => (settled ? dispatch(startTrip()) : setOffering(true))}
      />
      {offering && (
        <Dialog
          icon="cellphone-marker"
          title={t('guidance.background.offerTitle')}
          message={t('guidance.background.offer')}
          onDismiss={() => setOffering(false)}
          actions={[
            { label: t('guidance.background.accept'), onPress: () => answer(true) },
            {
              label: t('guidance.background.decline'),
              look: 'plain',
              onPress: () => answer(false),
            },
          ]}>
          <Notice icon="battery-alert" tone="warningText" text={t('guidance.background.battery')} />
        </Dialog>
      )}
    </>
  );
}
