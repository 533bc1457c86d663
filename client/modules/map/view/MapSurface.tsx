'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { Scene, ViewCommands, ViewRequests } from '../bridge';
import { Furniture } from './Furniture';
import type { MarkerElements } from './markers';
import { Renderer } from './renderer';
import { STYLE_SHEET } from './styleSheet';

interface MapSurfaceProps extends ViewRequests {
  ref: Ref<ViewCommands>;
  dom?: DOMProps;
}

/** The web page that draws the map. It holds nothing that the app couldn't send it again. */
export default function MapSurface({ ref, dom: _, ...requests }: MapSurfaceProps) {
  const [app] = useState(requests);
  const container = useRef<HTMLDivElement>(null);
  const compass = useRef<HTMLDivElement>(null);
  const renderer = useRef<Renderer>(undefined);
  const [shown, setShown] = useState<{ scene: Scene; elements: MarkerElements }>();
  const [failure, setFailure] = useState<string>();

  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => {
      const commands: ViewCommands = {
        open(scene, car, left) {
          const marker = () => document.createElement('div');
          const elements = { car: marker(), pin: marker(), compass: compass.current! };
          renderer.current?.close();
          renderer.current = undefined;
          try {
            renderer.current = new Renderer(container.current!, elements, app, [scene, car, left]);
            setShown({ scene, elements });
          } catch (error) {
            // A device without WebGL 2 still gets its banners and its voice.
            console.error(error);
            setFailure(scene.words.undrawable);
          }
        },
        change(changed) {
          renderer.current?.change(changed);
          setShown((before) => before && { ...before, scene: { ...before.scene, ...changed } });
        },
        moveCar: (car) => renderer.current?.moveCar(car),
      };
      return commands as unknown as DOMImperativeFactory;
    },
    []
  );

  useEffect(() => {
    app.onStarted();
    return () => {
      renderer.current?.close();
      renderer.current = undefined;
    };
  }, [app]);

  return (
    <div className="shunlu-surface">
      <style href="shunlu-map" precedence="default">
        {STYLE_SHEET}
      </style>
      {/* The language picks Taiwan's forms of the characters. */}
      <div ref={container} lang="zh-Hant-TW" data-map="drawing" />
      {failure && (
        <p className="shunlu-failure" role="alert">
          {failure}
        </p>
      )}
      <div ref={compass}>
        {shown && <Furniture {...shown} onCompassPress={() => renderer.current?.pressCompass()} />}
      </div>
    </div>
  );
}
