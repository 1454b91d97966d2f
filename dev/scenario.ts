/** The values of each URL parameter. An absent parameter means normal behaviour. */
export const SCENARIO_VALUES = {
  gps: ['denied', 'disabled', 'approximate', 'none'],
  camera: ['denied'],
  network: ['offline'],
  tiles: ['unreadable'],
  storage: ['full'],
  database: ['unavailable', 'full'],
  seed: ['demo', 'small', 'large'],
  frame: ['off'],
  data: ['erase'],
} as const;

/** The URL parameters of the simulated position, with their defaults. */
export const DEFAULT_POSITION = { lat: -30.749148, lon: 121.465318, accuracy: 4 };

export const CHANGE_EVENT_TYPE = 'scenariochange';

export type ScenarioName = keyof typeof SCENARIO_VALUES;
export type ScenarioValue<Name extends ScenarioName> = (typeof SCENARIO_VALUES)[Name][number];
export type PositionParameter = keyof typeof DEFAULT_POSITION;

// The top window's URL is the only scenario state. The panel writes it and the adapters, which may run in
// the iframe, read it on every call, so a change applies at once and survives a reload.
function getTopUrl(): URL {
  return new URL(window.parent.location.href);
}

export function getScenario<Name extends ScenarioName>(name: Name): ScenarioValue<Name> | null {
  const value = getTopUrl().searchParams.get(name);
  const allowedValues: readonly string[] = SCENARIO_VALUES[name];
  if (value !== null && !allowedValues.includes(value)) {
    throw new Error(`Unsupported URL parameter ${name}=${value}; expected ${allowedValues.join(' or ')}`);
  }
  return value as ScenarioValue<Name> | null;
}

export function getPositionParameter(name: PositionParameter): number {
  return Number(getTopUrl().searchParams.get(name) ?? DEFAULT_POSITION[name]);
}

/** Degrees clockwise from true north; null, the default, simulates a phone with no compass reading. */
export function getHeadingParameter(): number | null {
  const value = getTopUrl().searchParams.get('heading');
  return value === null ? null : Number(value);
}

/** An empty `value` removes the parameter. */
export function setUrlParameter(name: ScenarioName | PositionParameter | 'heading', value: string): void {
  const url = getTopUrl();
  if (value === '') url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  window.parent.history.replaceState(null, '', url);
  window.parent.dispatchEvent(new Event(CHANGE_EVENT_TYPE));
}

/** Calls `onChange` after each `setUrlParameter`. Returns a function that removes the listener. */
export function watchScenarios(onChange: () => void): () => void {
  window.parent.addEventListener(CHANGE_EVENT_TYPE, onChange);
  return () => window.parent.removeEventListener(CHANGE_EVENT_TYPE, onChange);
}
