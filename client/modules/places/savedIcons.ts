import type { IconName } from '@/components/ui/Icon';
import type { SavedCategory } from './savedPlace';

export const SAVED_ICONS: Record<SavedCategory, IconName> = {
  home: 'home',
  work: 'briefcase',
  food: 'silverware-fork-knife',
  scenic: 'image-filter-hdr',
  other: 'bookmark',
};
