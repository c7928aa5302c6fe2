import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotificationLists } from './NotificationLists';
import { CONDITION_LABELS, type Conditions } from '../simulator/conditions';
import { type Boat, DOCKED_BOAT } from '../simulator/simulatedBoat';
import type { Simulator } from '../simulator/simulator';

const BOAT_MODES: { mode: Boat['mode']; label: string }[] = [
  { mode: 'underway', label: 'Play route' },
  { mode: 'moored', label: 'Stop boat' },
  { mode: 'dragging', label: 'Drag anchor' },
];

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const state = useStore(simulator.store);
  return (
    <aside className="panel" aria-label="Simulator">
      <h1>Simulator</h1>
      <p>The phone app, with stand-ins for the device. Reload the page to restart the app.</p>

      <h2>Boat</h2>
      <div className="grid">
        {BOAT_MODES.map(({ mode, label }) => (
          <button
            key={mode}
            aria-pressed={state.boat.mode === mode}
            onClick={() => simulator.setBoatMode(mode)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => simulator.store.setState({ boat: DOCKED_BOAT })}>
          Return to dock
        </button>
      </div>
      <label>
        Playback {state.playbackRate}×
        <input
          type="range"
          min={1}
          max={30}
          value={state.playbackRate}
          onChange={({ target }) =>
            simulator.store.setState({ playbackRate: target.valueAsNumber })
          }
        />
      </label>

      <h2>Phone</h2>
      <div className="grid">
        {(Object.keys(CONDITION_LABELS) as (keyof Conditions)[]).map((name) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={state[name]}
              onChange={({ target }) => simulator.setConditions({ [name]: target.checked })}
            />
            {CONDITION_LABELS[name]}
          </label>
        ))}
      </div>
      <NotificationLists service={simulator.services.notifications} />
    </aside>
  );
}
