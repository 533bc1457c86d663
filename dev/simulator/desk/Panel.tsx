import { useState, useSyncExternalStore } from 'react';
import type { Simulator } from '../simulator';
import type { Controls } from '../world';
import { Choice, Group } from './fields';
import { PositionField } from './PositionField';

interface PanelProps {
  simulator: Simulator;
  /** The app fills the window, so the panel waits behind a tab at its edge. */
  foldable: boolean;
}

const LOG_LINES = 4;
const TAIWAN = { timeZone: 'Asia/Taipei' };
const TONES: Record<string, string> = { camera: '♪ Camera chime', overLimit: '♪ Over-limit beeps' };

const timeOf = (epochMs: number) => new Date(epochMs).toLocaleTimeString('en-GB', TAIWAN);
const todayAt = (time: string) => `${new Date().toLocaleDateString('sv', TAIWAN)}T${time}:00+08:00`;

// The top layer is outside the phone-shaped body, which clips everything else.
const raise = (panel: HTMLElement | null) => panel?.showPopover();

export function Panel({ simulator, foldable }: PanelProps) {
  const controls = useSyncExternalStore(simulator.listen, simulator.controls);
  const [unfolded, setUnfolded] = useState(false);

  const setting = <K extends keyof Controls>(key: K) => ({
    isChosen: (value: Controls[K]) => controls[key] === value,
    onChoose: (value: Controls[K]) => simulator.set({ [key]: value }),
  });
  const switches = {
    isChosen: (key: 'online' | 'foreground' | 'hot' | 'landscape') =>
      key === 'online' || key === 'foreground' ? !controls[key] : controls[key],
    onChoose: (key: keyof Controls) => simulator.set({ [key]: !controls[key] }),
  };

  // prettier-ignore
  const body = (
    <div className="sim-body">
      <header>
        <h2>Drive simulator</h2>
        <Clock simulator={simulator} />
        <p>Search for “hot spring” or long-press the map. After Start, the car drives by itself.</p>
      </header>
      <Group title="Car">
        <PositionField simulator={simulator} />
        <Choice label="Driving" options={[['route', 'Follow route'], ['roam', 'Roam'], ['parked', 'Park']]} {...setting('driving')} />
        <Choice label="Speed" options={[[undefined, 'Limit'], [30, '30'], [60, '60'], [90, '90'], [120, '120']]} {...setting('speedKmh')} />
        <Choice label="Signal" options={[['auto', 'Lost in tunnels'], ['on', 'On'], ['off', 'Off']]} {...setting('signal')} />
        <Choice label="Mistake" options={[[null, 'Leave the route']]} onChoose={simulator.leaveRoute} />
      </Group>
      <Group title="Time">
        <Choice label="Pace" options={[[0, 'Hold'], [1, '1×'], [3, '3×'], [10, '10×'], [30, '30×']]} {...setting('timeScale')} />
        <Choice label="Clock" options={[['12:00', 'Noon'], ['21:00', 'Night'], ['', 'Now']]} onChoose={(time) => simulator.setClock(time ? todayAt(time) : Date.now())} />
      </Group>
      <Group title="Phone">
        <Choice label="Location" options={[['always', 'Always'], ['whileInUse', 'In use'], ['denied', 'Denied']]} {...setting('access')} />
        <Choice label="State" options={[['online', 'Offline'], ['hot', 'Hot'], ['foreground', 'Background']]} {...switches} />
        {!foldable && <Choice label="Held" options={[[false, 'Portrait'], [true, 'Landscape']]} {...setting('landscape')} />}
      </Group>
      <Group title="Heard">
        <Log simulator={simulator} />
      </Group>
    </div>
  );

  return (
    <aside className="sim" aria-label="Drive simulator" popover="manual" ref={raise}>
      {foldable && (
        <button
          className="sim-tab"
          aria-label="Simulator"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}>
          {unfolded ? '›' : '‹'}
        </button>
      )}
      {(unfolded || !foldable) && body}
    </aside>
  );
}

function Clock({ simulator }: Pick<PanelProps, 'simulator'>) {
  const second = useSyncExternalStore(simulator.ticks.listen, () =>
    Math.floor(simulator.now() / 1000)
  );
  return <time title="Time in Taiwan">{timeOf(second * 1000)}</time>;
}

function Log({ simulator }: Pick<PanelProps, 'simulator'>) {
  const log = useSyncExternalStore(simulator.listen, simulator.log);
  if (log.length === 0) return <p>Prompts, tones and notifications are written here.</p>;
  return (
    <ol className="sim-log">
      {log
        .slice(-LOG_LINES)
        .reverse()
        .map(({ t, kind, text }, age) => (
          <li key={log.length - age}>
            <time>{timeOf(t)}</time>
            {kind === 'tone' ? TONES[text] : kind === 'notice' ? `Notification: ${text}` : text}
          </li>
        ))}
    </ol>
  );
}
