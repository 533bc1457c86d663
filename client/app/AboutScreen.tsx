import type { Counts } from '@shunlu/engine/format/header';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '@/app.json';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useScreens } from '@/hooks/useScreens';
import { useAtlas } from '@/modules/packages/atlas';

export function AboutScreen() {
  const { t } = useTranslation();
  const { back } = useScreens();
  const format = useFormat();
  const headers = useAtlas().map((map) => map.header);

  const kinds = Object.keys(headers[0]?.counts ?? {}) as (keyof Counts)[];
  // Regions of one build share their sources.
  const sources = new Map(
    headers.flatMap((header) => header.sources).map((source) => [JSON.stringify(source), source])
  );

  return (
    <Page title={t('settings.about')} onBack={back} scrolls>
      <View style={styles.identity}>
        <Image source={require('@/assets/badge.png')} accessibilityLabel="" style={styles.badge} />
        <View>
          <Label type="heading">{t('common.appName')}</Label>
          <Label tone="muted">{t('settings.version', { version: appConfig.expo.version })}</Label>
        </View>
      </View>
      <Notice icon="shield-lock" text={t('settings.privacy')} />
      <Notice icon="sign-caution" text={t('settings.safety')} />
      {headers.length === 0 ? (
        <Notice icon="map-outline" text={t('settings.noMap')} />
      ) : (
        <>
          <Label type="heading" role="heading" style={styles.heading}>
            {t('settings.installed')}
          </Label>
          <Card>
            {kinds.map((kind) => (
              <CardRow key={kind} label={t(`settings.counts.${kind}`)}>
                <Label type="strong">
                  {format.count(headers.reduce((sum, { counts }) => sum + counts[kind], 0))}
                </Label>
              </CardRow>
            ))}
          </Card>
          <Label type="heading" role="heading" style={styles.heading}>
            {t('settings.credits')}
          </Label>
          <Card>
            {[...sources].map(([key, { kind, credit, licence, date }]) => (
              <CardRow
                key={key}
                label={[t(`settings.sources.${kind}`, kind), date].filter(Boolean).join(' · ')}
                hint={`${credit}\n${licence}`}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l, marginBottom: SPACE.xs },
  badge: { width: 72, height: 72 },
  heading: { marginTop: SPACE.s },
});
