import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/platform/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

function renderPicker() {
  const props = { title: 'From', value: '2027-01-10', onConfirm: jest.fn(), onDismiss: jest.fn() };
  const view = render(<AndroidDatePicker {...props} />);
  return { props, view, dialogOptions: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog at local midnight of value', () => {
  expect(renderPicker().dialogOptions).toMatchObject({ mode: 'date', value: new Date(2027, 0, 10) });
});

test.each([0, 23])('confirms the local date of a selection at hour %d', (hour) => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onValueChange({}, new Date(2027, 1, 3, hour));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-02-03');
});

test('calls onDismiss when the dialog is cancelled', () => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('logs the error and calls onDismiss when the dialog cannot open', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onError(new Error('Not attached to an Activity'));

  expect(consoleError).toHaveBeenCalledWith(expect.any(String), new Error('Not attached to an Activity'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('uses a new onConfirm without reopening the dialog', () => {
  const { props, view, dialogOptions } = renderPicker();
  const newOnConfirm = jest.fn();

  view.rerender(<AndroidDatePicker {...props} onConfirm={newOnConfirm} />);
  dialogOptions.onValueChange({}, new Date(2027, 1, 3));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(newOnConfirm).toHaveBeenCalledWith('2027-02-03');
});

test('closes the dialog on unmount', () => {
  renderPicker().view.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
