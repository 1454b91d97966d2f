import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { OverlayHost } from '@/components/modals/OverlayHost';
import { ServicesContext, type AppServices } from '@/contexts/ServicesContext';
import { IosDatePicker } from '@/platform/IosDatePicker';
import { createOverlayStore } from '@/stores/overlayStore';

function renderPicker() {
  const props = { title: 'From date', value: '2027-01-10', onConfirm: jest.fn(), onDismiss: jest.fn() };
  const services = { overlayStore: createOverlayStore() } as AppServices;
  render(<IosDatePicker {...props} />, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <OverlayHost>
          <View testID="date-field">{children}</View>
        </OverlayHost>
      </ServicesContext>
    ),
  });
  return props;
}

function getNativeCalendar() {
  return screen.UNSAFE_getByProps({ displayIOS: 'inline' });
}

function selectDate(date: Date) {
  fireEvent(getNativeCalendar(), 'change', { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } });
}

test('shows the title and a calendar at local midnight of value', () => {
  renderPicker();

  expect(screen.getByText('From date')).toBeOnTheScreen();
  expect(getNativeCalendar().props.date).toBe(new Date(2027, 0, 10).getTime());
});

test('shows the calendar outside the view that mounts the picker', () => {
  renderPicker();

  const field = within(screen.getByTestId('date-field', { includeHiddenElements: true }));
  expect(field.queryByText('From date', { includeHiddenElements: true })).toBeNull();
});

test('closes the calendar when the picker unmounts', () => {
  renderPicker();

  screen.rerender(<></>);

  expect(screen.queryByText('From date')).toBeNull();
});

test('confirms the initial value when no date is selected', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-10');
});

test.each([0, 23])('confirms the local date of a selection at hour %d', (hour) => {
  const { onConfirm } = renderPicker();
  selectDate(new Date(2027, 1, 3, hour));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-03');
});

test('discards the selection on Cancel', () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectDate(new Date(2027, 1, 3));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
