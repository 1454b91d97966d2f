import type { ReactElement } from 'react';

import {
  getScenario,
  SCENARIO_VALUES,
  type ScenarioName,
  type ScenarioValue,
  setUrlParameter,
} from '../scenario';
import { panelStyles } from './panelStyles';

interface ScenarioSelectProps<Name extends ScenarioName> {
  name: Name;
  label: string;
  optionLabels: Record<ScenarioValue<Name>, string>;
}

export function ScenarioSelect<Name extends ScenarioName>({
  name,
  label,
  optionLabels,
}: ScenarioSelectProps<Name>): ReactElement {
  const values: readonly ScenarioValue<Name>[] = SCENARIO_VALUES[name];
  return (
    <label style={panelStyles.field}>
      {label}
      <select
        style={panelStyles.input}
        defaultValue={getScenario(name) ?? ''}
        onChange={(event) => setUrlParameter(name, event.target.value)}
      >
        <option value="">Working</option>
        {values.map((value) => (
          <option key={value} value={value}>
            {optionLabels[value]}
          </option>
        ))}
      </select>
    </label>
  );
}
