import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

/** Lets pending promises and zero-delay timers run. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function emitReading(platform, overrides = {}) {
  act(() => platform.geolocation.emitReading(overrides));
  await flushUpdates();
}

export async function renderApp(platform) {
  render(<App platform={platform} />);
  await flushUpdates();
}

export async function openProject({ platform, project }) {
  await renderApp(platform);
  await pressControl(new RegExp(`^${project.name}`));
}

export async function openCapture(testContext) {
  await openProject(testContext);
  await pressControl('Add Sample');
  await screen.findByLabelText('Sample ID');
}

export async function openEdit(testContext, sample) {
  await openProject(testContext);
  await pressControl(new RegExp(sample.sampleId));
  await pressControl('Edit');
  await screen.findByLabelText('Sample ID');
}

export async function layOutMap() {
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('map-area'), 'layout', { nativeEvent: { layout } });
  await flushUpdates();
}

export async function openMap(testContext) {
  await openProject(testContext);
  await pressControl('Map');
  await layOutMap();
}

/** Ends the app with no clean exit, and starts it again on the same storage. */
export async function killAndRelaunch(platform) {
  await flushUpdates();
  screen.unmount();
  await act(() => new Promise((resolve) => setTimeout(resolve, 2)));
  await renderApp(platform);
}
