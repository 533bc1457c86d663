import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { showToast } from '@/modules/toasts/slice';
import { readBackup, writeBackup, type BackupFault } from './backup';
import type { SavedPlace } from './savedPlace';
import { listReplaced, selectSavedPlaces } from './slice';

interface BackupMenuProps {
  onClose(): void;
}

/**
 * Export, import and its confirmation. It stays one open dialog throughout, since iOS drops a
 * share sheet or picker that is asked for while a dialog is closing.
 */
export function BackupMenu({ onClose }: BackupMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backupFiles, clock } = useServices();
  const saved = useAppSelector(selectSavedPlaces);
  const [picked, setPicked] = useState<SavedPlace[] | BackupFault>();

  const counted = (places: SavedPlace[]) => t('places.placeCount', { count: places.length });
  const cancel = { label: t('common.cancel'), look: 'plain', onPress: onClose } as const;

  async function exportList() {
    const now = clock.now();
    const name = `shunlu-places-${formatISO(now, { representation: 'date' })}.json`;
    await backupFiles
      .share(name, writeBackup(saved, now))
      .catch(() => dispatch(showToast(t('places.exportFailed'))));
    onClose();
  }

  async function pickFile() {
    try {
      const file = await backupFiles.pick();
      if (file) setPicked(await readBackup(file));
    } catch {
      setPicked({ fault: 'unreadable' });
    }
  }

  function replace(places: SavedPlace[]) {
    dispatch(listReplaced(places));
    dispatch(showToast(t('places.restored', { places: counted(places) })));
    onClose();
  }

  function content(): Omit<DialogProps, 'onDismiss'> {
    if (!picked) {
      return {
        icon: 'archive',
        title: t('places.menu'),
        message: t('places.menuHint'),
        actions: [
          {
            label: t('places.export'),
            icon: 'export-variant',
            look: 'tinted',
            disabled: saved.length === 0,
            onPress: exportList,
          },
          { label: t('places.import'), icon: 'tray-arrow-down', look: 'tinted', onPress: pickFile },
          cancel,
        ],
      };
    }
    if ('fault' in picked) {
      const { fault, version = '', place = '', field = '' } = picked;
      return {
        icon: 'file-alert',
        title: t('places.importFailed'),
        message: `${t(`places.faults.${fault}`, { version, place, field })}\n${t('places.unchanged')}`,
        actions: [{ label: t('common.ok'), onPress: onClose }],
      };
    }
    return {
      icon: 'swap-horizontal',
      title: t('places.replaceTitle'),
      message: t('places.replaceHint', { current: counted(saved), incoming: counted(picked) }),
      actions: [
        { label: t('places.replace'), look: 'danger', onPress: () => replace(picked) },
        cancel,
      ],
    };
  }

  return <Dialog {...content()} onDismiss={onClose} />;
}
