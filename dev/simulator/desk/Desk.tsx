import { useLayoutEffect, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Simulator } from '../simulator';
import { BARE, usePhoneLayout } from './layout';
import { Panel } from './Panel';
import { PANEL_CSS } from './panelCss';
import { PHONE_CSS } from './phoneCss';

interface DeskProps extends PropsWithChildren {
  simulator: Simulator;
}

/** Shapes the page's body as a phone, so that dialogs stay inside it, and puts the panel beside it. */
export function Desk({ simulator, children }: DeskProps) {
  const landscape = useSyncExternalStore(simulator.listen, () => simulator.controls().landscape);
  const { framed, width, height, insets } = usePhoneLayout(landscape);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  useLayoutEffect(() => {
    const { classList, style } = document.documentElement;
    classList.toggle('desk', framed);
    classList.toggle('desk-landscape', framed && landscape);
    style.setProperty('--phone-width', `${width}px`);
    style.setProperty('--phone-height', `${height}px`);
  }, [framed, landscape, width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <style>{PHONE_CSS + PANEL_CSS}</style>
        {children}
        {!BARE && <Panel simulator={simulator} foldable={!framed} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
