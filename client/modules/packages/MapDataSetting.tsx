import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/CardRow';
import { useScreens } from '@/hooks/useScreens';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/providers/store';
import { selectAtlas } from './atlas';
import { selectPackages, statusOf } from './mapPackage';
import { factsText } from './wording';

const selectVersion = (state: RootState) => selectAtlas(state).at(0)?.header.mapVersion;

/** The state of the first region that has something to tell. */
const selectNews = (state: RootState) =>
  selectPackages(state)
    .map(statusOf)
    .find((status) => status !== 'installed' && status !== 'none');

export function MapDataSetting() {
  const { t } = useTranslation();
  const { open } = useScreens();
  const version = useAppSelector(selectVersion);
  const news = useAppSelector(selectNews);
  const invitation = t(version ? 'packages.check' : 'packages.noMapHint');
  return (
    <LinkRow
      label={t('packages.title')}
      hint={factsText(
        version ? t('packages.version', { version }) : t('packages.noMap'),
        news ? t(`packages.states.${news}`) : invitation
      )}
      onPress={() => open('MapData')}
    />
  );
}
