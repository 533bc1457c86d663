import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed, useTheme } from '@/hooks/useTheme';
import { selectTripUnderWay } from '@/modules/guidance/slice';
import { installMaps } from './actions';
import { shareOf, statusOf, type MapPackage, type Status } from './mapPackage';
import { REGION_SHAPES } from './regionShapes';
import { packagesActions } from './slice';
import { useFailureText } from './useFailureText';
import { dayText, factsText, progressText } from './wording';

const ICONS = {
  download: 'download-circle',
  update: 'download-circle',
  pause: 'pause-circle',
  resume: 'play-circle',
  retry: 'refresh-circle',
  cancel: 'close',
  remove: 'trash-can-outline',
} satisfies Record<string, IconName>;

type Action = keyof typeof ICONS;

const ACTIONS: Record<Status, Action[]> = {
  none: ['download'],
  installed: ['remove'],
  update: ['remove', 'update'],
  damaged: ['remove', 'download'],
  starting: ['pause'],
  downloading: ['pause'],
  updating: ['pause'],
  installing: [],
  paused: ['cancel', 'resume'],
  awaitingWifi: ['cancel', 'resume'],
  failed: ['cancel', 'retry'],
  removing: ['cancel'],
};

const TONES: Partial<Record<Status, Tone>> = {
  update: 'accentText',
  damaged: 'warningText',
  failed: 'warningText',
};

const TILE = 44;

interface RegionProps {
  pack: MapPackage;
}

function Silhouette({ pack }: RegionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = pack.installedAt === undefined ? colors.track : colors.accentMark;
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={TILE} height={TILE} viewBox="-20 -20 140 140">
        <Path
          d={REGION_SHAPES[pack.region]}
          fill={color}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      {statusOf(pack) === 'installed' && (
        <View style={styles.badge}>
          <Icon name="check-circle" size={18} tone="successText" />
        </View>
      )}
    </View>
  );
}

function useStatusText(pack: MapPackage): string {
  const { t } = useTranslation();
  const format = useFormat();
  const tripUnderWay = useAppSelector(selectTripUnderWay);
  const status = statusOf(pack);
  if (status === 'installing' || status === 'removing') {
    return t(`packages.${tripUnderWay ? 'afterTrip' : 'states'}.${status}`);
  }
  const words = t(`packages.states.${status}`);
  if (pack.task?.progress) return factsText(words, progressText(pack.task.progress));
  const bytes = pack.update?.changedBytes ?? pack.sizeBytes;
  return factsText(words, !pack.task && !pack.damaged && !!bytes && format.size(bytes));
}

interface RegionRowProps extends RegionProps {
  onRemove(): void;
}

export function RegionRow({ pack, onRemove }: RegionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const statusText = useStatusText(pack);
  const failureText = useFailureText();
  const { region, version, dataDate, task } = pack;
  const name = t(`common.regions.${region}`);
  const status = statusOf(pack);

  function act(action: Action) {
    if (action === 'remove') onRemove();
    else if (action === 'cancel') dispatch(packagesActions.taskCancelled(region));
    else if (action === 'pause')
      dispatch(packagesActions.downloadHeld({ region, state: 'paused' }));
    else dispatch(installMaps(region));
  }

  return (
    <View style={styles.region}>
      <View style={styles.row}>
        <Silhouette pack={pack} />
        <View accessible style={styles.words}>
          <Label type="strong">{name}</Label>
          <Label type="caption" tone={TONES[status] ?? 'muted'}>
            {statusText}
          </Label>
        </View>
        {ACTIONS[status].map((action) => (
          <RoundButton
            key={action}
            icon={ICONS[action]}
            tone={action === 'remove' || action === 'cancel' ? 'muted' : 'accentText'}
            label={t(`packages.actions.${action}`, { region: name })}
            onPress={() => act(action)}
          />
        ))}
      </View>
      {task?.progress && <ProgressBar label={name} share={shareOf(pack)} />}
      {task?.failure && (
        <Label type="caption" role="alert">
          {failureText(task.failure)}
        </Label>
      )}
      {status === 'updating' && <Label type="caption">{t('packages.keepDriving')}</Label>}
      {!!version && (
        <View style={styles.facts}>
          <Label type="tiny" tone="muted">
            {t('packages.version', { version })}
          </Label>
          {!!dataDate && (
            <Label type="tiny" tone="muted">
              {t('packages.dataDate', { date: dayText(dataDate) })}
            </Label>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    region: { paddingVertical: SPACE.m, gap: SPACE.s },
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.m },
    words: { flex: 1, marginLeft: SPACE.m, gap: 1 },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACE.m,
    },
    tile: { borderRadius: RADIUS.field, backgroundColor: colors.surface },
    badge: {
      position: 'absolute',
      right: -SPACE.xs,
      bottom: -SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
  })
);
