import type { CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { PALETTES, SHADOW, SIZE, SPACE } from '@/constants/theme';
import type { Scene } from '../bridge';
import { inkAt } from '../style/inks';
import type { MarkerElements } from './markers';

interface FurnitureProps {
  scene: Scene;
  elements: MarkerElements;
  onCompassPress(): void;
}

/** What stands on the map: the car, the pin, the compass and the data's credit. */
export function Furniture({ scene, elements, onCompassPress }: FurnitureProps) {
  const { words, padding, night, aim } = scene;
  const colors = night ? PALETTES.night : PALETTES.day;
  const compass: CSSProperties = {
    top: padding.top + SPACE.s,
    right: padding.right + SPACE.l,
    width: SIZE.control,
    height: SIZE.control,
    background: colors.surface,
    boxShadow: SHADOW,
  };
  const credit: CSSProperties = {
    right: padding.right + SPACE.xs,
    bottom: scene.creditBottom + SPACE.xs,
    color: colors.muted,
    background: inkAt('halo', night),
  };
  const carPoints = aim.mode === 'fit' ? 32 : 44;
  return (
    <>
      {createPortal(
        <svg
          className="shunlu-car"
          role="img"
          aria-label={words.car}
          viewBox="-22 -22 44 44"
          width={carPoints}
          style={{ boxShadow: SHADOW }}>
          <circle r="22" fill={colors.signWhite} />
          <circle className="shunlu-unheaded" r="12" fill={colors.route} />
          <path
            className="shunlu-headed"
            d="M0-14 10.5 11 0 6-10.5 11Z"
            fill={colors.route}
            stroke={colors.route}
            strokeWidth="2"
            strokeLinejoin="round"
          />
        </svg>,
        elements.car
      )}
      {createPortal(
        <svg role="img" aria-label={words.pin} viewBox="-16 -16 32 42" width="32">
          <path
            d="M0 25C-4 17-14.5 9-14.5 0a14.5 14.5 0 0 1 29 0C14.5 9 4 17 0 25Z"
            fill={colors.accentMark}
            stroke={colors.signWhite}
            strokeWidth="2"
            strokeLinejoin="round"
          />
          <circle r="5.5" fill={colors.signWhite} />
        </svg>,
        elements.pin
      )}
      <button
        type="button"
        className="shunlu-compass"
        aria-label={words.compass}
        data-following={aim.mode === 'follow'}
        style={compass}
        onClick={onCompassPress}>
        <svg viewBox="-25 -25 50 50" aria-hidden>
          <path d="M0-16 6 0H-6Z" fill={colors.accentMark} />
          <path d="M0 16 6 0H-6Z" fill={colors.signGrey} />
          <circle r="2.2" fill={colors.surface} />
        </svg>
      </button>
      <small className="shunlu-credit" style={credit}>
        {words.credit}
      </small>
    </>
  );
}
