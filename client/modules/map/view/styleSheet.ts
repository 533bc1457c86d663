import { PALETTES, RADIUS, SPACE } from '@/constants/theme';
import texts from './maplibre.generated.json';

export const STYLE_SHEET = `${texts.css}
.shunlu-surface,
.shunlu-surface .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.shunlu-surface svg {
  display: block;
}

.shunlu-surface .maplibregl-marker {
  pointer-events: none;
}

.shunlu-car {
  border-radius: 50%;
}

[data-heading] .shunlu-unheaded,
.maplibregl-marker:not([data-heading]) .shunlu-headed {
  display: none;
}

.shunlu-compass {
  position: absolute;
  display: none;
  padding: 0;
  border: 0;
  border-radius: 50%;
  cursor: pointer;
  touch-action: none;
}

[data-turned] > .shunlu-compass,
[data-heading] > .shunlu-compass[data-following='true'] {
  display: block;
}

.shunlu-compass:active {
  opacity: 0.7;
}

.shunlu-compass svg {
  transform: rotate(calc(-1 * var(--bearing, 0deg)));
}

.shunlu-failure {
  position: absolute;
  inset: 42% ${SPACE.xl}px auto;
  padding: ${SPACE.l}px;
  border-radius: ${RADIUS.card}px;
  color: ${PALETTES.day.onToast};
  background: ${PALETTES.night.toast};
  font: 16px/23px system-ui, sans-serif;
  text-align: center;
}

.shunlu-credit {
  position: absolute;
  padding: 0 5px;
  border-radius: 7px;
  font:
    10px/14px system-ui,
    sans-serif;
  pointer-events: none;
}
`;
