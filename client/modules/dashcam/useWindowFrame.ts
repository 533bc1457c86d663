import { useRef, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';

/** Where a view lies in the window. Spread `measured` over the view. */
export function useWindowFrame() {
  const ref = useRef<View>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const onLayout = () =>
    ref.current?.measureInWindow((x, y, width, height) => {
      // A hidden screen has no size.
      if (width > 0) setFrame({ x, y, width, height });
    });
  return { frame, measured: { ref, onLayout, collapsable: false } };
}
