import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { SIZE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useSheetPadding } from '@/hooks/useSheetPadding';
import type { MapCanvasProps } from '@/modules/map/types';
import { GAUGE_ROW } from './gauges/Dashboard';
import type { Stage } from './slice';

/** Measures what each stage's controls cover, so that the map keeps its subject clear of them. */
export function useMapMargins(stage: Stage | 'point') {
  const landscape = useLandscape();
  const sheet = useSheetPadding();
  const [screen, setScreen] = useState<LayoutRectangle>();
  const [clear, setClear] = useState<LayoutRectangle>();

  function margins(): Pick<MapCanvasProps, 'padding' | 'creditBottom'> {
    if (stage === 'arrival' || stage === 'point') return { padding: sheet.padding };
    if (stage === 'preview') {
      const byBackButton = landscape ? 'left' : 'top';
      return {
        padding: { ...sheet.padding, [byBackButton]: sheet.padding[byBackButton] + SIZE.control },
      };
    }
    if (!screen || !clear) return {};
    const right = Math.max(0, screen.width - clear.x - clear.width);
    const bottom = Math.max(0, screen.height - clear.y - clear.height);
    const tripBarTop = landscape ? bottom : bottom - GAUGE_ROW;
    return {
      padding: { top: clear.y, left: clear.x, right, bottom },
      creditBottom: stage === 'idle' ? 0 : tripBarTop,
    };
  }

  return {
    margins: margins(),
    onScreenLayout: (event: LayoutChangeEvent) => setScreen(event.nativeEvent.layout),
    onClearLayout: (event: LayoutChangeEvent) => setClear(event.nativeEvent.layout),
    onSheetLayout: sheet.onLayout,
  };
}
