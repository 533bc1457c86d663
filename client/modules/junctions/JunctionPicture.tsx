import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { imagesOf } from '@shunlu/engine/junctions/images';
import { drawPicture, type Picture } from '@shunlu/engine/junctions/picture/draw';
import { PALETTES } from '@shunlu/engine/junctions/picture/palette';
import { sceneOf } from '@shunlu/engine/junctions/scene/scene';
import type { RouteJunction } from '@shunlu/engine/junctions/types';
import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

export interface JunctionPictureProps {
  map: RegionMap;
  junction: RouteJunction;
  night: boolean;
  /** Gives it its size. The picture is drawn to fill whatever box results. */
  style?: StyleProp<ViewStyle>;
}

/** The driver's view of a junction: the operator's image if there is one, or else a drawing. */
export function JunctionPicture({ map, junction, night, style }: JunctionPictureProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { kind, inArc, outArc, leadsTo, imageKey } = junction;
  const Content = imageKey ? OperatorImage : Drawing;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`junctions.${kind}`)}
      style={[styles.frame, night && styles.frameAtNight, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }>
      {size.width > 0 && size.height > 0 && (
        <Content {...{ map, kind, inArc, outArc, leadsTo, night }} {...size} />
      )}
    </View>
  );
}

// Values that last as long as the route, so that a picture is made once and not again for each position fix.
interface ContentProps extends Pick<RouteJunction, 'kind' | 'inArc' | 'outArc' | 'leadsTo'> {
  map: RegionMap;
  night: boolean;
  width: number;
  height: number;
}

const Drawing = memo(function Drawing({ map, night, width, height, ...passage }: ContentProps) {
  const picture = drawPicture(sceneOf(map, passage), { aspect: width / height, night });
  // Android reads data addresses only in base64.
  const uri = `data:image/svg+xml;base64,${btoa(picture.svg)}`;
  return (
    <>
      <Image
        accessibilityLabel=""
        source={{ uri }}
        contentFit="fill"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <SignText labels={picture.labels} scale={width / picture.width} />
    </>
  );
});

interface SignTextProps {
  labels: Picture['labels'];
  scale: number;
}

function SignText({ labels, scale }: SignTextProps) {
  return labels.map(({ text, left, top, width, height, fontSize, color }, index) => (
    <Text
      key={index}
      // It is part of a picture, and has to stay on its sign.
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        { left: left * scale, top: top * scale, width: width * scale },
        { lineHeight: height * scale, fontSize: fontSize * scale, color },
      ]}>
      {text}
    </Text>
  ));
}

const OperatorImage = memo(function OperatorImage({ map, inArc, outArc, night }: ContentProps) {
  const source = useMemo(() => {
    const webp = imagesOf(map).webpOf({ inArc, outArc });
    return webp && { uri: `data:image/webp;base64,${fromByteArray(webp)}` };
  }, [map, inArc, outArc]);
  // Cropping could cut a sign, so the whole image stands on a blurred copy that fills the box.
  return (
    <View style={[StyleSheet.absoluteFill, night && styles.dimmed]}>
      <Image
        accessibilityLabel=""
        source={source}
        blurRadius={24}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <Image
        accessibilityLabel=""
        source={source}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: PALETTES.day.skyMiddle },
  frameAtNight: { backgroundColor: PALETTES.night.skyHigh },
  dimmed: { opacity: 0.65 },
  label: {
    position: 'absolute',
    fontWeight: '700',
    textAlign: 'center',
    includeFontPadding: false,
  },
});
