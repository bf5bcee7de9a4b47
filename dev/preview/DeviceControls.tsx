import { useCallback, useEffect, useState, type ReactElement, type RefObject } from 'react';

import type { NotificationPermission } from '@/services/messaging';
import { REMINDER_KINDS } from '@/types/reminders';

import { CheckboxControl, ControlGroup, SelectControl } from './Controls';
import type { PreviewServices } from './createPreviewServices';
import { UNIT_MS } from './previewClock';

const POLL_INTERVAL_MS = 500;
const INBOX_URL = 'http://127.0.0.1:8788';
const CLOCK_STEPS = { '+1 min': UNIT_MS.m, '+1 h': UNIT_MS.h, '+1 day': UNIT_MS.d };
const UNLOCK_RESULTS = ['success', 'cancelled', 'lockedOut', 'failed'] as const;
const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied'];

interface DeviceState {
  services: PreviewServices;
  isConnected: boolean;
  hasDeviceLock: boolean;
}

/** The app reads the clock, the device lock and permissions again when it resumes. */
function resumeIfActive({ appState }: PreviewServices): void {
  if (appState.getStatus() !== 'active') return;
  appState.setStatus('inactive');
  appState.setStatus('active');
}

/** Controls the fakes of the app that runs in `frameRef`. */
export function DeviceControls({
  frameRef,
}: {
  frameRef: RefObject<HTMLIFrameElement | null>;
}): ReactElement | null {
  const [state, setState] = useState<DeviceState | null>(null);

  const refreshState = useCallback(async () => {
    const services = frameRef.current?.contentWindow?.previewServices;
    if (!services) return;
    setState({
      services,
      isConnected: await services.network.isConnected(),
      hasDeviceLock: await services.authentication.hasDeviceLock(),
    });
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshState]);

  if (!state) return null;
  const { services } = state;
  const { appState, authentication, clock, network, notifications } = services;

  function applyChange(change: () => void): void {
    change();
    void refreshState();
  }

  function applyChangeAndResume(change: () => void): void {
    applyChange(change);
    resumeIfActive(services);
  }

  return (
    <>
      <ControlGroup title="Clock">
        <p>{clock.getNow().toLocaleString()}</p>
        <div className="buttons">
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button
              key={label}
              onClick={() => applyChangeAndResume(() => clock.advanceBy(durationMs))}
            >
              {label}
            </button>
          ))}
          <button onClick={() => applyChangeAndResume(clock.resetOffset)}>Reset</button>
        </div>
      </ControlGroup>
      <ControlGroup title="Device">
        <CheckboxControl
          label="Network"
          isChecked={state.isConnected}
          onChange={(isConnected) => applyChange(() => network.setConnected(isConnected))}
        />
        <CheckboxControl
          label="App in background"
          isChecked={appState.getStatus() === 'background'}
          onChange={(isInBackground) =>
            applyChange(() => appState.setStatus(isInBackground ? 'background' : 'active'))
          }
        />
        <CheckboxControl
          label="Device lock"
          isChecked={state.hasDeviceLock}
          onChange={(hasLock) => applyChangeAndResume(() => authentication.setDeviceLock(hasLock))}
        />
        <SelectControl
          label="Next unlock"
          value={authentication.getNextResult()}
          values={UNLOCK_RESULTS}
          onChange={(result) => applyChange(() => authentication.setNextResult(result))}
        />
      </ControlGroup>
      <ControlGroup title="Notifications and email">
        <SelectControl
          label="Permission"
          value={notifications.permission}
          values={PERMISSIONS}
          onChange={(permission) =>
            applyChangeAndResume(() => Object.assign(notifications, { permission }))
          }
        />
        <div className="buttons">
          {REMINDER_KINDS.map((kind) => (
            <button key={kind} onClick={() => notifications.pressNotification(kind)}>
              Tap {kind}
            </button>
          ))}
        </div>
        <p>
          {notifications.scheduled.length} scheduled
          <a href={INBOX_URL} target="_blank" rel="noreferrer">
            Open the local inbox
          </a>
        </p>
      </ControlGroup>
    </>
  );
}
