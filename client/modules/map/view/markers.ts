import type { LatLon } from '@shunlu/engine/geo/point';
import * as maplibre from 'maplibre-gl';
import type { ShownCar } from '../motion/glide';

export type MarkerElements = Record<'car' | 'pin' | 'compass', HTMLElement>;

/** A map this near to north up needs no compass. */
const NORTH_DEG = 0.5;

/** Moves the car, the pin and the compass. They are page elements, so the map needn't be redrawn. */
export class Markers {
  private readonly map: maplibre.Map;
  private readonly car: maplibre.Marker;
  private readonly pin: maplibre.Marker;
  private readonly compass: HTMLElement;

  constructor(map: maplibre.Map, { car, pin, compass }: MarkerElements) {
    this.map = map;
    this.compass = compass;
    const steady = { subpixelPositioning: true, opacityWhenCovered: 1 };
    this.car = new maplibre.Marker({
      ...steady,
      element: car,
      rotationAlignment: 'map',
      pitchAlignment: 'viewport',
    });
    this.pin = new maplibre.Marker({ ...steady, element: pin, anchor: 'bottom' });
    map.on('move', () => {
      const bearing = map.getBearing();
      compass.style.setProperty('--bearing', `${bearing.toFixed(1)}deg`);
      compass.toggleAttribute('data-turned', Math.abs(bearing) > NORTH_DEG);
    });
  }

  showPin(point: LatLon | null): void {
    this.place(this.pin, point);
  }

  showCar(car: ShownCar | undefined): void {
    for (const element of [this.car.getElement(), this.compass]) {
      element.toggleAttribute('data-heading', car?.headingDeg !== undefined);
    }
    this.place(this.car.setRotation(car?.headingDeg ?? 0), car);
  }

  private place(marker: maplibre.Marker, point: LatLon | null | undefined): void {
    if (!point) return void marker.remove();
    marker.setLngLat([point.lon, point.lat]);
    if (!marker.getElement().isConnected) marker.addTo(this.map);
  }
}
