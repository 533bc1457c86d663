import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAppDispatch } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { SAVED_ICONS } from './savedIcons';
import { asDestination, type SavedPlace } from './savedPlace';
import { placeDeleted } from './slice';

/** A swipe must go this far to delete, so that a slip while scrolling does not. */
const DELETE_SWIPE = 110;

interface SavedRowProps {
  place: SavedPlace;
  near?: LatLon;
}

export function SavedRow({ place, near }: SavedRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { open } = useScreens();
  const format = useFormat();
  const styles = useStyles();
  const remove = () => dispatch(placeDeleted(place));

  // A browser sends a click when a dragging mouse lets go, which is not a tap on the row.
  const swiping = useRef(false);

  return (
    <Swipeable
      // The list reuses a row for another place, which must not inherit its swipe.
      key={place.id}
      rightThreshold={DELETE_SWIPE}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        swiping.current = false;
        remove();
      }}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="delete" tone="onAccent" />
        </View>
      )}>
      <ListRow
        icon={SAVED_ICONS[place.category]}
        title={place.name}
        detail={[place.address, place.note].filter(Boolean).join(' · ')}
        aside={near && format.distance(distanceM(near, place))}
        onPress={() => swiping.current || open('PlaceDetail', { place: asDestination(place) })}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={remove}>
        <RoundButton
          icon="pencil-outline"
          label={t('places.editNamed', { name: place.name })}
          onPress={() => swiping.current || open('EditPlace', { savedId: place.id })}
          style={styles.edit}
        />
      </ListRow>
    </Swipeable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bin: {
      flex: 1,
      paddingRight: SPACE.xxl,
      alignItems: 'flex-end',
      justifyContent: 'center',
      backgroundColor: colors.danger,
    },
    edit: { marginRight: -SPACE.m },
  })
);
