import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { ButtonPair, SheetHeading } from '../SheetParts';
import { selectRemembered } from '../slice';
import { previewOpened } from '../state/journey';
import { remembered } from '../state/remembered';

/** Offers the trip that was under way when the app was killed. */
export function ResumeOffer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { unfinished } = useAppSelector(selectRemembered);
  if (!unfinished) return null;
  const { destination, kind } = unfinished;
  return (
    <View style={styles.card}>
      <SheetHeading
        icon="history"
        title={t('guidance.resume.title')}
        detail={t('guidance.preview.title', { name: destination.name })}
      />
      <ButtonPair
        main={{
          icon: 'navigation',
          label: t('guidance.resume.action'),
          onPress: () => dispatch(previewOpened({ destination, kind, resuming: true })),
        }}
        other={{
          label: t('guidance.resume.dismiss'),
          onPress: () => dispatch(remembered({ unfinished: null })),
        }}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      gap: SPACE.m,
      padding: SPACE.l,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: SHADOW,
    },
  })
);
