import type { ReactElement } from 'react';

import { type ScenarioValue, setUrlParameter } from '../scenario';
import { panelStyles } from './panelStyles';
import { PositionControls } from './PositionControls';
import { ScenarioSelect } from './ScenarioSelect';

function loadSeed(seedName: ScenarioValue<'seed'>): void {
  setUrlParameter('seed', seedName);
  window.location.reload();
}

function eraseData(): void {
  if (!window.confirm('Erase every project, photo and setting in this preview?')) return;
  setUrlParameter('seed', '');
  setUrlParameter('data', 'erase');
  window.location.reload();
}

export function ControlPanel(): ReactElement {
  return (
    <aside style={panelStyles.panel}>
      <h1 style={panelStyles.title}>Lithopin preview</h1>
      <p style={panelStyles.hint}>
        Changes apply at once and are kept in the address. Use one tab at a time.
      </p>

      <h2 style={panelStyles.heading}>Phone</h2>
      <ScenarioSelect
        name="gps"
        label="GPS"
        optionLabels={{
          denied: 'Permission denied',
          disabled: 'Location services off',
          approximate: 'Approximate only',
          none: 'No signal',
        }}
      />
      <ScenarioSelect name="camera" label="Camera" optionLabels={{ denied: 'Permission denied' }} />
      <ScenarioSelect name="network" label="Network" optionLabels={{ offline: 'Offline' }} />
      <ScenarioSelect name="tiles" label="Map tiles" optionLabels={{ unreadable: 'Unreadable' }} />
      <ScenarioSelect name="storage" label="File storage" optionLabels={{ full: 'Full' }} />
      <ScenarioSelect
        name="database"
        label="Database"
        optionLabels={{ unavailable: 'Cannot open at start', full: 'Cannot save' }}
      />

      <h2 style={panelStyles.heading}>Simulated position</h2>
      <PositionControls />

      <h2 style={panelStyles.heading}>Data</h2>
      <div style={panelStyles.buttonRow}>
        <button style={panelStyles.button} onClick={() => loadSeed('demo')}>
          Demo projects
        </button>
        <button style={panelStyles.button} onClick={() => loadSeed('large')}>
          10,000 samples
        </button>
      </div>
      <button style={panelStyles.dangerButton} onClick={eraseData}>
        Erase all data
      </button>
    </aside>
  );
}
