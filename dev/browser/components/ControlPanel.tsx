import { useEffect, useReducer, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatus } from '../../../src/domain/model/permissions';
import { SAMPLE_DRIVE } from '../../sampleData/sampleDrive';
import { ALL_GRANTED, NOTHING_REQUESTED } from '../../standIns/fakePermissions';
import { eraseStoredData } from '../adapters/browserPersistence';
import type { PreviewApi } from '../previewApi';

const REFRESH_INTERVAL_MS = 500;
const PERMISSION_PRESETS: Readonly<Record<string, PermissionStatus>> = {
  'All granted': ALL_GRANTED,
  'Not asked yet': NOTHING_REQUESTED,
  'Location denied': { ...ALL_GRANTED, location: 'denied', backgroundLocation: 'denied' },
  'Approximate location': { ...ALL_GRANTED, isPrecise: false },
  'Location services off': { ...ALL_GRANTED, areLocationServicesEnabled: false },
  'Only while using the app': { ...ALL_GRANTED, backgroundLocation: 'denied' },
  'Notifications denied': { ...ALL_GRANTED, notifications: 'denied' },
};

/** Plays the world outside the phone: the road, the network, the store and the Settings app. */
export function ControlPanel({ preview }: { readonly preview: PreviewApi }): ReactElement {
  const { standIns, services, drivePlayer } = preview;
  const { isDriving, hasSignal, timeS } = useStore(drivePlayer);
  const tier = useStore(services.settings, (settings) => settings.tier);

  // The stand-ins record their state without publishing it.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const notifications = [
    standIns.backgroundService.text,
    ...standIns.notifier.visibleNotifications.values(),
  ];
  return (
    <aside className="panel" aria-label="Preview controls">
      <h1>Roadcue preview</h1>
      <ol>
        <li>In the app, choose Import and pick “Sample cameras.csv”.</li>
        <li>Open Radar and turn your sound on.</li>
        <li>Start the drive. The first alert comes after about 7 seconds.</li>
      </ol>

      <h2>Drive</h2>
      <div className="row">
        <button className="primary" onClick={() => drivePlayer.setState({ isDriving: !isDriving })}>
          {isDriving ? 'Pull over' : 'Start the drive'}
        </button>
        <button onClick={() => drivePlayer.setState({ timeS: 0 })}>Rewind</button>
      </div>
      <progress aria-label="Drive progress" value={timeS} max={SAMPLE_DRIVE.length} />

      <h2>Phone</h2>
      <Checkbox
        label="GPS signal"
        isChecked={hasSignal}
        onChange={(value) => drivePlayer.setState({ hasSignal: value })}
      />
      <Checkbox
        label="Online"
        isChecked={standIns.network.isOnline()}
        onChange={standIns.network.setOnline}
      />
      <Checkbox
        label="Screen unlocked"
        isChecked={standIns.lifecycle.isInForeground()}
        onChange={standIns.lifecycle.setInForeground}
      />
      <Checkbox
        label="Owns the full version"
        isChecked={tier === 'full'}
        onChange={(isFull) => standIns.billing.setTier(isFull ? 'full' : 'free')}
      />
      <label className="field">
        Permissions
        <select
          value=""
          onChange={({ target }) =>
            standIns.permissions.setStatus(PERMISSION_PRESETS[target.value] ?? {})
          }
        >
          <option value="">Change to…</option>
          {Object.keys(PERMISSION_PRESETS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <div className="row">
        <button onClick={() => location.reload()}>Restart app</button>
        <button onClick={() => void eraseStoredData().then(() => location.reload())}>
          Reinstall
        </button>
      </div>

      <h2>Notifications</h2>
      {notifications.map(
        (text, index) =>
          text && (
            <p key={index} className="notification">
              <b>{text.title}</b>
              <br />
              {text.body}
            </p>
          ),
      )}
    </aside>
  );
}

interface CheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />{' '}
      {label}
    </label>
  );
}
