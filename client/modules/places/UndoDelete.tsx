import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from '@/components/ui/Snackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { SavedPlace } from './savedPlace';
import { placeSaved, undoClosed } from './slice';

const UNDO_MS = 5000;

interface UndoBarProps {
  place: SavedPlace;
}

function UndoBar({ place }: UndoBarProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(undoClosed(place.id)), UNDO_MS);
    return () => clearTimeout(timer);
  }, [dispatch, place]);

  function undo() {
    dispatch(placeSaved(place));
    dispatch(undoClosed(place.id));
  }

  return (
    <Snackbar
      text={t('places.deleted', { name: place.name })}
      action={{ label: t('places.undo'), onPress: undo }}
    />
  );
}

/** Each deleted place has its own five seconds. */
export function UndoDelete() {
  const undoable = useAppSelector((state) => state.places.undoable);
  return undoable.map((place) => <UndoBar key={place.id} place={place} />);
}
