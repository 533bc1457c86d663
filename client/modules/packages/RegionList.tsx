import type { Region } from '@shunlu/engine/geo/coverage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themed } from '@/hooks/useTheme';
import { selectPackages } from './mapPackage';
import { RegionRow } from './RegionRow';
import { packagesActions } from './slice';

export function RegionList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const packages = useAppSelector(selectPackages);
  const [removing, setRemoving] = useState<Region>();
  const close = () => setRemoving(undefined);

  function remove(region: Region) {
    dispatch(packagesActions.removalWanted(region));
    close();
  }

  return (
    <Card style={styles.card}>
      {packages.map((pack, index) => (
        <View key={pack.region} style={index > 0 && styles.divided}>
          <RegionRow pack={pack} onRemove={() => setRemoving(pack.region)} />
        </View>
      ))}
      {removing && (
        <Dialog
          icon="map-minus"
          title={t('packages.remove.title', { region: t(`common.regions.${removing}`) })}
          message={t('packages.remove.message')}
          actions={[
            {
              label: t('packages.remove.confirm'),
              look: 'danger',
              onPress: () => remove(removing),
            },
            { label: t('common.cancel'), look: 'plain', onPress: close },
          ]}
          onDismiss={close}
        />
      )}
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { paddingVertical: SPACE.xs },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
  })
);
