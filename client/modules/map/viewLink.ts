import type { CarFix, Pose, Scene, ViewCommands } from './bridge';

const same = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/**
 * The app's end of the bridge. It sends the view only what has changed, and keeps everything, so
 * that a view that the system has reloaded comes back as it was.
 */
export class ViewLink {
  private view?: ViewCommands;
  private scene: Scene;
  private car: CarFix | null = null;
  private left: Pose | null = null;

  constructor(scene: Scene) {
    this.scene = scene;
  }

  connect(view: ViewCommands): void {
    this.view = view;
    view.open(this.scene, this.car, this.left);
  }

  show(scene: Scene): void {
    const before = this.scene;
    this.scene = scene;
    const changed = Object.entries(scene).filter(
      ([key, value]) => !same(value, before[key as keyof Scene])
    );
    if (changed.length > 0) this.view?.change(Object.fromEntries(changed));
    if (scene.visible && !before.visible) this.view?.moveCar(this.car);
  }

  /** A hidden view hears nothing of the car, and neither does any view of a parked one. */
  moveCar(car: CarFix | null): void {
    if (same(car, this.car)) return;
    this.car = car;
    if (this.scene.visible) this.view?.moveCar(car);
  }

  leftAt(pose: Pose): void {
    this.left = pose;
  }
}
