import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Dialog } from '@/components/modals/Dialog';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that calls the newest listener, as Android's BackHandler does. */
function mockAndroidBackHandler() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].at(-1)?.({} as Parameters<BackListener>[0]);
}

afterEach(() => jest.restoreAllMocks());

test('dismisses the top dialog after a covered dialog has re-rendered', () => {
  const pressBack = mockAndroidBackHandler();
  const dismissTopDialog = jest.fn();
  const coveredDialog = render(<Dialog title="Covered" onDismiss={jest.fn()} />);
  render(<Dialog title="Top" onDismiss={dismissTopDialog} />);
  coveredDialog.rerender(<Dialog title="Covered" onDismiss={jest.fn()} />);

  pressBack();

  expect(dismissTopDialog).toHaveBeenCalledTimes(1);
});

test('calls the latest onDismiss', () => {
  const pressBack = mockAndroidBackHandler();
  const latestOnDismiss = jest.fn();
  const dialog = render(<Dialog title="Photo" onDismiss={jest.fn()} />);
  dialog.rerender(<Dialog title="Photo" onDismiss={latestOnDismiss} />);

  pressBack();

  expect(latestOnDismiss).toHaveBeenCalledTimes(1);
});
