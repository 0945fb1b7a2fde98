import { useEffect, useRef } from 'react';
import { PLATFORM_LABELS, restartScenario } from '../createPreviewDevice';
import { SCENARIOS } from '../scenarios';
import { ClockControls } from './ClockControls';
import { SelectControl } from './SelectControl';
import { SystemSettingsControls } from './SystemSettingsControls';

export const CONTROL_PANEL_ID = 'control-panel';

const SCENARIO_LABELS = Object.fromEntries(Object.keys(SCENARIOS).map(name => [name, name]));

/** Appears beside the phone in a wide window. In a narrow one, the status bar opens it. */
export function ControlPanel({ device, children }) {
  const { adapters, platform, scenarioName } = device;
  const panelRef = useRef(null);
  const lastLink = adapters.linkOpener.controls.getOpenedLinks().at(-1);
  const lastSharedItem = adapters.shareSheet.controls.getSharedItems().at(-1);

  useEffect(() => {
    const wideWindowQuery = matchMedia('(min-width: 760px)');
    const updatePanel = () => panelRef.current.togglePopover(wideWindowQuery.matches);
    updatePanel();
    wideWindowQuery.addEventListener('change', updatePanel);
    return () => wideWindowQuery.removeEventListener('change', updatePanel);
  }, []);

  return (
    <aside ref={panelRef} id={CONTROL_PANEL_ID} className="control-panel" popover="manual">
      <header>
        <h1>On the Dot preview</h1>
        <button popoverTarget={CONTROL_PANEL_ID}>Hide</button>
      </header>
      <ClockControls device={device} />
      <SystemSettingsControls adapters={adapters} />
      {children}
      <section>
        <h2>Fixture</h2>
        <SelectControl
          label="Scenario"
          value={scenarioName}
          labels={SCENARIO_LABELS}
          onChange={scenario => restartScenario({ scenario })}
        />
        <SelectControl
          label="Platform"
          value={platform}
          labels={PLATFORM_LABELS}
          onChange={value => restartScenario({ scenario: scenarioName, platform: value })}
        />
        <p>{SCENARIOS[scenarioName].description}</p>
        <button onClick={() => restartScenario({ scenario: scenarioName, platform })}>
          Restart scenario
        </button>
      </section>
      <section>
        <h2>Last link handed to the system</h2>
        <p id="last-opened-link">{lastLink ?? 'Nothing yet'}</p>
      </section>
      <section>
        <h2>Last text handed to the share sheet</h2>
        <textarea aria-label="Shared text" readOnly value={lastSharedItem?.text ?? 'Nothing yet'} />
      </section>
    </aside>
  );
}
