import { shieldArt } from '@shunlu/engine/junctions/picture/shields';
import type { Shield } from '@shunlu/engine/maneuvers/types';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export interface RouteShieldProps {
  shield: Shield;
  size: number;
}

/** A route number on its shield. The road's name beside it speaks for it to a screen reader. */
export function RouteShield({ shield, size }: RouteShieldProps) {
  const { layers, textColor, fontSize, textY } = shieldArt(shield);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-0.5 -0.5 1 1" style={StyleSheet.absoluteFill}>
        {layers.map(({ shapes, color }, index) => (
          <Path
            key={index}
            d={shapes.map((shape) => `M${shape.join('L')}Z`).join('')}
            fill={color}
          />
        ))}
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.number, { color: textColor, fontSize: fontSize * size, top: textY * size }]}>
        {shield.ref}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'relative', fontWeight: '700', includeFontPadding: false },
});
