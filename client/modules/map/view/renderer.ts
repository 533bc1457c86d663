import type { CarFix, Pose, Scene, ViewRequests } from '../bridge';
import { Director, EASE_MS } from '../motion/director';
import type { Stage } from '../motion/framing';
import { Pacer } from '../motion/pacer';
import { Relief } from '../motion/relief';
import { Track } from '../motion/track';
import type { StyleState } from '../style/parts';
import { BaseMap } from './baseMap';
import { Markers, type MarkerElements } from './markers';
import { Overlays, reroutes } from './overlays';
import { watchPresses } from './presses';

/** Frames a second. A finger needs the full rate, and a car that crosses 30 points a second doesn't. */
const RATES = { touched: 60, following: 30, hotTouched: 30, hotFollowing: 10 };

function styleStateOf(scene: Scene): StyleState {
  const { night, threeD, language, textScale } = scene;
  const lines = scene.routes.length + scene.highlights.length > 0;
  return { night, threeD, language, textScale, lines, following: scene.aim.mode === 'follow' };
}

/** Keeps one map in step with its scene, and tells the app what the user does to it. */
export class Renderer {
  private readonly map: BaseMap;
  private readonly markers: Markers;
  private readonly director = new Director();
  private readonly relief = new Relief();
  private readonly pacer = new Pacer((nowMs) => this.frame(nowMs));
  private readonly closing = new AbortController();
  /** There once the style has loaded. */
  private overlays?: Overlays;
  private scene: Scene;
  private car: CarFix | null = null;
  private track?: Track;
  private held = false;
  private hasDrawn = false;

  constructor(
    container: HTMLElement,
    elements: MarkerElements,
    app: ViewRequests,
    [scene, car, left]: [Scene, CarFix | null, Pose | null]
  ) {
    this.scene = scene;
    this.map = BaseMap.open(container, scene, styleStateOf(scene), app);
    this.map.onStale = () => this.wake();
    this.markers = new Markers(this.map, elements);
    this.listen(app);

    this.apply(scene);
    this.moveCar(car);
    this.map.setPose(this.director.opening(this.stage(), left, performance.now()));

    this.map.once('style.load', () => {
      this.overlays = new Overlays(this.map, this.relief);
      this.restyle(this.scene);
    });
  }

  change(changed: Partial<Scene>): void {
    this.scene = { ...this.scene, ...changed };
    this.apply(changed);
    this.restyle(changed);
    if (changed.aim || changed.padding || changed.coverage || 'threeD' in changed) this.ease();
    if ('threeD' in changed && this.director.aim.mode === 'free') {
      this.map.easeTo({ pitch: this.stage().tiltDeg, duration: EASE_MS });
    }
  }

  moveCar(car: CarFix | null): void {
    this.car = car;
    if (this.director.moveCar(car, this.track, performance.now())) this.ease();
    this.overlays?.showRoute(this.track, car);
    this.wake();
  }

  /** Behind the car, switches between its heading and north. Anywhere else, turns north up. */
  pressCompass(): void {
    if (this.director.aim.mode === 'follow') this.director.northUp = !this.director.northUp;
    else this.map.resetNorth();
    this.ease();
  }

  close(): void {
    this.closing.abort();
    this.map.remove();
    this.pacer.setRate(0);
  }

  private apply(changed: Partial<Scene>): void {
    const { routes, selectedRouteId, coverage, pin } = this.scene;
    if (reroutes(changed)) {
      const selected = routes.find(({ id }) => id === selectedRouteId);
      this.track = selected && new Track(selected);
    }
    if (changed.aim) this.director.aim = changed.aim;
    if ('pin' in changed) this.markers.showPin(pin);
    this.director.coverage = coverage;
    this.pace();
    this.wake();
  }

  private restyle(changed: Partial<Scene>): void {
    if (!this.overlays) return;
    const { scene, track } = this;
    if (changed.archives) this.map.install(scene.archives);
    this.map.setStyleState(styleStateOf(scene));
    this.map.raiseGround(scene.threeD && !scene.hot && scene.archives.terrain.length > 0);
    this.overlays.show(scene, changed);
    this.overlays.showRoute(track, this.car);
    if (reroutes(changed) || 'pin' in changed) this.overlays.showWalk(track, scene.pin);
  }

  private listen(app: ViewRequests): void {
    const { map, director } = this;
    map.on('movestart', ({ originalEvent }) => {
      if (!originalEvent || director.aim.mode === 'free') return;
      director.aim = { mode: 'free' };
      app.onMovedByUser();
    });
    map.on('moveend', () => director.aim.mode === 'free' && app.onLeftAt(map.getPose()));
    // A phone takes the graphics context from a hidden view. With it back, we simply start again.
    map.on('webglcontextlost', () => (this.overlays = undefined));
    map.on('webglcontextrestored', () => app.onStarted());
    map.on('resize', () => this.wake());
    map.on('click', ({ point }) => {
      const routeId = this.overlays?.routeAt(point);
      if (routeId) app.onRoutePress(routeId);
    });
    map.once('load', () => (this.hasDrawn = true));

    // Each step after the car would cancel a gesture that is only beginning, so a touch holds it.
    const onHeld = (held: boolean) => {
      this.held = held;
      this.pace();
      if (!held) this.ease();
    };
    const onLongPress = (x: number, y: number) => {
      const { lat, lng } = map.unproject([x, y]);
      app.onLongPress({ lat, lon: lng });
    };
    watchPresses(map.getCanvasContainer(), { onHeld, onLongPress }, this.closing.signal);
  }

  private stage(): Stage {
    const { padding, threeD } = this.scene;
    return { ...this.map.getSize(), padding, tiltDeg: threeD ? this.relief.tiltDeg : 0 };
  }

  private ease(): void {
    // Until there is a picture, there is nothing to ease from.
    if (this.hasDrawn) this.director.easeFrom(this.map.getPose(), performance.now());
    this.wake();
  }

  private pace(): void {
    const { visible, hot } = this.scene;
    const touched = this.held || this.map.isMoving();
    const cool = touched ? RATES.touched : RATES.following;
    const sparing = touched ? RATES.hotTouched : RATES.hotFollowing;
    this.pacer.setRate(visible ? (hot ? sparing : cool) : 0);
  }

  private frame(nowMs: number): void {
    const { car, pose, moving } = this.director.shot(this.stage(), nowMs);
    if (pose && !this.held) this.map.setPose(pose);
    this.markers.showCar(car);
    this.map.drawIfStale();
    this.pace();
    if (this.relief.note(this.map.getPose(), this.map.heightAt, nowMs)) this.ease();
    else if (moving) this.wake();
    else if (!this.map.stale && this.map.loaded()) this.report('idle');
  }

  private wake(): void {
    this.report('drawing');
    this.pacer.request();
  }

  /** Tells browser tests when the picture is complete. */
  private report(status: 'drawing' | 'idle'): void {
    const { dataset } = this.map.getContainer();
    if (dataset.map !== status) dataset.map = status;
  }
}
