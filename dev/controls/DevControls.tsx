import { ENTITLEMENT_STATES } from '@/src/types/entitlement';
import { useEffect, useReducer, type ReactElement } from 'react';

import type { DevEnvironment } from '../createDevEnvironment';
import { createLargeLibrary, createSampleFarm } from '../sampleData';
import { Checkbox, Select } from './inputs';
import { SIMULATED_SIGNALS } from '../simulator/gpsSimulator';

/** The app mutates the simulated state too, for example by answering a permission prompt. */
const POLL_INTERVAL_MS = 500;

export function DevControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const {
    phone: { state, updateState, effects },
    simulator,
    clock,
    setSubscription,
    addRecords,
    resetInstall,
  } = environment;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const updateSimulator = (changes: Partial<typeof simulator>): void =>
    void Object.assign(simulator, changes);

  useEffect(() => {
    const timerId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return (
    <aside
      className="dev-controls"
      aria-label="Simulated phone"
      data-background={!state.isForeground}
      onChange={forceRender}
    >
      <fieldset>
        <legend>GPS simulator</legend>
        <p>The simulated user walks one lap of a field while the app records.</p>
        <Select
          label="Speed (× real time)"
          options={[1, 5, 10, 30]}
          value={simulator.timeScale}
          onChange={(timeScale) => updateSimulator({ timeScale })}
        />
        <Select
          label="Signal"
          options={SIMULATED_SIGNALS}
          value={simulator.signal}
          onChange={(signal) => updateSimulator({ signal })}
        />
        <Checkbox
          label="Stand still"
          isChecked={simulator.isStandingStill}
          onChange={(isStandingStill) => updateSimulator({ isStandingStill })}
        />
        <button onClick={() => updateSimulator({ isSpikePending: true })}>Send a spike</button>
        <button onClick={() => updateSimulator({ lapCount: simulator.lapCount + 1 })}>One more lap</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Checkbox
          label="App in the background"
          isChecked={!state.isForeground}
          onChange={(isChecked) => updateState({ isForeground: !isChecked })}
        />
        <Checkbox
          label="Airplane mode"
          isChecked={!state.isOnline}
          onChange={(isChecked) =>
            updateState({ isOnline: !isChecked, storeBehavior: isChecked ? 'unreachable' : 'normal' })
          }
        />
        <Checkbox
          label="Disk full"
          isChecked={state.isDiskFull}
          onChange={(isDiskFull) => updateState({ isDiskFull })}
        />
        <Select
          label="Location access"
          options={['granted', 'undetermined', 'denied', 'approximate', 'servicesOff']}
          value={state.locationAccess}
          onChange={(locationAccess) => updateState({ locationAccess, isForeground: true })}
        />
        <Select
          label="Photo access"
          options={['granted', 'undetermined', 'denied', 'limited']}
          value={state.photoAccess}
          onChange={(photoAccess) => updateState({ photoAccess, isForeground: true })}
        />
        <Select
          label="Prompt response"
          options={['granted', 'denied']}
          value={state.promptResponse}
          onChange={(promptResponse) => updateState({ promptResponse })}
        />
        <button onClick={() => location.reload()}>Kill and relaunch</button>
        <button
          onClick={() => updateState({ deletedPhotoCount: state.pickedPhotoCount, isForeground: true })}
        >
          Purge picked photos
        </button>
        <p>{`Location task: ${state.isTaskRegistered ? 'running' : 'stopped'}. Haptics: ${effects.haptics.length}. System pages opened: ${effects.openedSettingsPages.length}.`}</p>
      </fieldset>
      <fieldset>
        <legend>App store</legend>
        <Select
          label="Account state"
          options={ENTITLEMENT_STATES}
          value={state.entitlement.state}
          onChange={setSubscription}
        />
        <Select
          label="Store behavior"
          options={['normal', 'slow', 'canceled', 'refused', 'unreachable']}
          value={state.storeBehavior}
          onChange={(storeBehavior) => updateState({ storeBehavior })}
        />
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => addRecords(createSampleFarm(clock.getTimeMs()))}>Load a sample farm</button>
        <button onClick={() => addRecords(createLargeLibrary(2_000, clock.getTimeMs()))}>
          Load 2,000 records
        </button>
        <button onClick={resetInstall}>Fresh install</button>
      </fieldset>
    </aside>
  );
}
