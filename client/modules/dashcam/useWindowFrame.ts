import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Where a view lies in the window. Spread `measured` over the view. */
export function useWindowFrame() {
  const ref = useRef<View>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const measure = useCallback(() => {
    ref.current?.measureInWindow((x, y, width, height) => {
      // A hidden screen has no size.
      if (width > 0) setFrame({ x, y, width, height });
    });
  }, []);

  // A half turn of the phone moves the view's parent, which is no change of its own layout.
  const { top, left } = useSafeAreaInsets();
  useEffect(measure, [measure, top, left]);

  return { frame, measured: { ref, onLayout: measure, collapsable: false } };
}
