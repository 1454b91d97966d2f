import LatLon from 'geodesy/latlon-spherical.js';
import { type ReactElement, useState } from 'react';

import {
  getHeadingParameter,
  getPositionParameter,
  type PositionParameter,
  setUrlParameter,
} from '../scenario';
import { panelStyles } from './panelStyles';

const STEP_DISTANCE_M = 25;
const BEARINGS_DEGREES = { North: 0, East: 90, South: 180, West: 270 };

const FIELDS: { name: PositionParameter; label: string; step: number }[] = [
  { name: 'lat', label: 'Latitude', step: 0.000001 },
  { name: 'lon', label: 'Longitude', step: 0.000001 },
  { name: 'accuracy', label: 'Accuracy (m)', step: 1 },
];

export function PositionControls(): ReactElement {
  const [inputValues, setInputValues] = useState(() =>
    Object.fromEntries(FIELDS.map(({ name }) => [name, String(getPositionParameter(name))])),
  );

  function updateParameter(name: PositionParameter, value: string): void {
    setInputValues((previousValues) => ({ ...previousValues, [name]: value }));
    setUrlParameter(name, value);
  }

  function movePosition(bearingDegrees: number): void {
    const origin = new LatLon(getPositionParameter('lat'), getPositionParameter('lon'));
    const destination = origin.destinationPoint(STEP_DISTANCE_M, bearingDegrees);
    updateParameter('lat', destination.lat.toFixed(6));
    updateParameter('lon', destination.lon.toFixed(6));
  }

  return (
    <>
      {FIELDS.map(({ name, label, step }) => (
        <label key={name} style={panelStyles.field}>
          {label}
          <input
            type="number"
            step={step}
            style={panelStyles.input}
            value={inputValues[name]}
            onChange={(event) => updateParameter(name, event.target.value)}
          />
        </label>
      ))}
      <label style={panelStyles.field}>
        Heading (°)
        <input
          type="number"
          step={15}
          placeholder="No compass"
          style={panelStyles.input}
          defaultValue={getHeadingParameter() ?? ''}
          onChange={(event) => setUrlParameter('heading', event.target.value)}
        />
      </label>
      <div style={panelStyles.buttonRow}>
        {Object.entries(BEARINGS_DEGREES).map(([direction, bearingDegrees]) => (
          <button key={direction} style={panelStyles.button} onClick={() => movePosition(bearingDegrees)}>
            {direction}
          </button>
        ))}
      </div>
      <p style={panelStyles.hint}>
        Each step is {STEP_DISTANCE_M} m. If this site may use your location, the app gets that instead.
      </p>
    </>
  );
}
