import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { CountedField } from '@/modules/places/CountedField';
import { draftOf } from '@/modules/places/newPlace';
import { SAVED_ICONS } from '@/modules/places/savedIcons';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACES,
  SAVED_CATEGORIES,
  savedPlaceSchema,
} from '@/modules/places/savedPlace';
import { placeDeleted, placeSaved, selectSavedPlaces } from '@/modules/places/slice';
import { showToast } from '@/modules/toasts/slice';
import type { ScreenProps } from '@/types/navigation';

export function EditPlaceScreen({ route: { params } }: ScreenProps<'EditPlace'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { back } = useScreens();
  const { clock } = useServices();
  const format = useFormat();
  const list = useAppSelector(selectSavedPlaces);

  const isNew = 'place' in params;
  const [before] = useState(() =>
    isNew ? draftOf(params.place, clock.now()) : list.find(({ id }) => id === params.savedId)!
  );
  const [draft, setDraft] = useState(before);
  const [stage, setStage] = useState<'editing' | 'askingToDiscard' | 'leaving'>('editing');

  usePreventRemove(stage !== 'leaving' && !shallowEqual(draft, before), () =>
    setStage('askingToDiscard')
  );
  useEffect(() => {
    if (stage === 'leaving') back();
  }, [stage, back]);

  const { data: valid, error } = savedPlaceSchema.safeParse(draft);
  const isWrong = (field: string) => error?.issues.some(({ path }) => path[0] === field);
  const full = isNew && list.length >= MAX_PLACES;

  function save() {
    if (!valid) return;
    dispatch(placeSaved({ ...valid, updatedAt: new Date(clock.now()).toISOString() }));
    dispatch(showToast(t('places.savedToast')));
    setStage('leaving');
  }

  function remove() {
    dispatch(placeDeleted(before));
    setStage('leaving');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page
        title={t(isNew ? 'places.addTitle' : 'places.editTitle')}
        onBack={back}
        action={
          !isNew && (
            <RoundButton
              icon="delete-outline"
              tone="dangerText"
              label={t('common.delete')}
              disabled={stage === 'leaving'}
              onPress={remove}
            />
          )
        }
        scrolls>
        {!!draft.address && <Notice icon="map-marker" text={draft.address} />}
        <CountedField
          testID="place-name"
          label={t('places.name')}
          value={draft.name}
          limit={MAX_NAME_LENGTH}
          error={isWrong('name') ? t('places.nameRule', { max: MAX_NAME_LENGTH }) : undefined}
          onChangeText={(name) => setDraft({ ...draft, name })}
        />
        <CountedField
          multiline
          label={t('places.note')}
          value={draft.note}
          limit={MAX_NOTE_LENGTH}
          placeholder={t('places.notePlaceholder')}
          error={isWrong('note') ? t('places.noteRule', { max: MAX_NOTE_LENGTH }) : undefined}
          onChangeText={(note) => setDraft({ ...draft, note })}
        />
        <View>
          <Label type="label">{t('places.category')}</Label>
          <View role="radiogroup" aria-label={t('places.category')} style={styles.categories}>
            {SAVED_CATEGORIES.map((category) => (
              <Chip
                key={category}
                icon={SAVED_ICONS[category]}
                label={t(`places.categories.${category}`)}
                selected={draft.category === category}
                onPress={() => setDraft({ ...draft, category })}
              />
            ))}
          </View>
        </View>
        {full && (
          <Notice
            icon="alert"
            tone="warningText"
            text={t('places.listFull', { max: format.count(MAX_PLACES) })}
          />
        )}
        <PillButton label={t('common.save')} disabled={!valid || full} onPress={save} />
      </Page>
      {stage === 'askingToDiscard' && (
        <Dialog
          title={t('places.discardTitle')}
          onDismiss={() => setStage('editing')}
          actions={[
            { label: t('places.keepEditing'), onPress: () => setStage('editing') },
            { label: t('places.discard'), look: 'plain', onPress: () => setStage('leaving') },
          ]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
