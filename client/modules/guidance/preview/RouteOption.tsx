import type { Route } from '@shunlu/engine/routing/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Touch } from '@/components/ui/Touch';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themed } from '@/hooks/useTheme';
import { RouteShield } from '@/modules/junctions/RouteShield';
import { useArrivalTime } from '../useArrivalTime';
import { mainRoads } from './mainRoads';

const SHIELD_SIZE = 26;

interface RouteOptionProps {
  route: Route;
  chosen: boolean;
  onPress(): void;
}

export function RouteOption({ route, chosen, onPress }: RouteOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const arrival = useArrivalTime(() => route.durationS);

  const shields = mainRoads(route);
  const jams = route.congestion.filter(({ level }) => level === 'jam').length;
  const slow = route.congestion.length - jams;
  const tolls = route.tolls
    ? t('guidance.preview.tolls', { count: route.tolls })
    : t('guidance.preview.noTolls');
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.card, chosen && styles.chosen]}>
      <View style={styles.line}>
        <View style={styles.kind}>
          <Label type="strong">{t(`guidance.preview.kinds.${route.kind}`)}</Label>
          {shields.length > 0 && (
            <View style={styles.shields}>
              {shields.map((shield) => (
                <RouteShield key={shield.kind + shield.ref} shield={shield} size={SHIELD_SIZE} />
              ))}
            </View>
          )}
          {route.alsoKinds.includes('fastest') && (
            <Label type="caption" tone="muted">
              {t('guidance.preview.alsoFastest')}
            </Label>
          )}
        </View>
        <Label type="heading">{format.duration(route.durationS)}</Label>
      </View>
      <View style={styles.line}>
        <Label type="caption" tone="muted">
          {[format.distance(route.distanceM), arrival, tolls].join(' · ')}
        </Label>
        <View style={styles.line}>
          {jams > 0 && (
            <Flag tone="dangerText" text={t('guidance.preview.jams', { count: jams })} />
          )}
          {slow > 0 && (
            <Flag tone="warningText" text={t('guidance.preview.slow', { count: slow })} />
          )}
          {route.hasLiveTraffic && jams + slow === 0 && (
            <Flag tone="successText" text={t('guidance.preview.clear')} />
          )}
        </View>
      </View>
      {route.tollsUnavoidable && (
        <Label type="caption" tone="warningText">
          {t('guidance.preview.tollsUnavoidable')}
        </Label>
      )}
    </Touch>
  );
}

function Flag({ tone, text }: { tone: Tone; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.flag}>
      <Icon name="circle" size={11} tone={tone} />
      <Label type="tiny" tone={tone} style={styles.flagText}>
        {text}
      </Label>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACE.m,
      paddingTop: SPACE.s,
      paddingBottom: 10,
      gap: 2,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.accentMark, backgroundColor: colors.accentTint },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.s,
    },
    kind: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.s,
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 170,
    },
    shields: { flexDirection: 'row', gap: 2 },
    flag: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    flagText: { fontWeight: '700' },
  })
);
