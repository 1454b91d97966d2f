import { fireEvent, screen } from '@testing-library/react-native';

import { moveNorth } from '../support/formBuilders';
import { emitReading, flushUpdates, openCapture, pressControl, typeInto } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

let testContext;
let platform;

const listSamples = () => platform.repository.listSamples(testContext.project.id);
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

beforeEach(async () => {
  testContext = await createTestContext();
  platform = testContext.platform;
});
afterEach(() => jest.restoreAllMocks());

describe('the position', () => {
  test('enables Save once a fix exists', async () => {
    await openCapture(testContext);
    expect(getSaveButton()).toBeDisabled();

    await emitReading(platform);

    expect(getSaveButton()).toBeEnabled();
  });

  test('is where the user started when they choose that after walking 80 m', async () => {
    await openCapture(testContext);
    await emitReading(platform);
    await typeInto('Description', 'Sandy loam');
    await emitReading(platform, { lat: moveNorth(-33.5, 80) });

    await pressControl('Save');
    await pressControl('Where I started');

    expect(await listSamples()).toMatchObject([{ lat: -33.5 }]);
  });

  test('is not taken from an old fix without a question', async () => {
    await openCapture(testContext);
    await emitReading(platform);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await pressControl('Save');

    expect(screen.getByText('Use the last fix?')).toBeOnTheScreen();
    expect(await listSamples()).toEqual([]);
  });

  test('is not taken without a question from a first fix that comes long after the first input', async () => {
    await openCapture(testContext);
    await typeInto('Description', 'Adit wall');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * 60_000);
    await emitReading(platform);

    await pressControl('Save');

    expect(screen.getByText('Are you at this sample?')).toBeOnTheScreen();
  });

  test('fills both fields from a pasted pair', async () => {
    await openCapture(testContext);
    await pressControl('Manual coordinates', 'switch');

    await typeInto('Latitude', '-33.5, 151.2');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-33.5');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151.2');
  });

  test.each([
    [{ permission: 'denied' }, /Location access is off/],
    [{ permission: 'approximate' }, /approximate location/],
    [{ isEnabled: false }, /Location is switched off/],
  ])('links to the system settings when location is %j', async (state, expectedMessage) => {
    Object.assign(platform.geolocation, state);
    await openCapture(testContext);

    await pressControl('Settings');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(platform.device.openSystemSettings).toHaveBeenCalled();
  });
});

describe('Save', () => {
  beforeEach(async () => {
    await openCapture(testContext);
    await emitReading(platform);
  });

  test('makes one sample when tapped twice', async () => {
    const saveButton = getSaveButton();

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listSamples()).toHaveLength(1);
    expect(screen.getByText('1 sample · 0 photos')).toBeOnTheScreen();
  });

  test('plays a haptic', async () => {
    await pressControl('Save');

    expect(platform.device.playHaptic).toHaveBeenCalledWith('success');
  });

  test('stops the GPS', async () => {
    await pressControl('Save');

    expect(platform.geolocation.getWatchCount()).toBe(0);
  });

  test('keeps what was typed when it fails', async () => {
    await typeInto('Notes', 'Beside the peg');
    jest.spyOn(platform.repository, 'applyChanges').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save');

    expect(screen.getByText(/Not saved. Storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Beside the peg');
  });
});

test('Save does not wait for the place-name lookup', async () => {
  platform.reverseGeocoder = { lookUpPlaceName: jest.fn(() => new Promise(() => {})) };
  await platform.repository.applyChanges({ settings: { placeLookup: true } });
  await openCapture(testContext);
  await emitReading(platform);

  await pressControl('Save');

  expect(platform.reverseGeocoder.lookUpPlaceName).toHaveBeenCalled();
  expect(screen.getByText('1 sample · 0 photos')).toBeOnTheScreen();
});

test.each([
  ['Camera', 'takePhoto', /Camera access is off/],
  ['Gallery', 'choosePhotos', /Photo access is off/],
])('%s explains a denied permission and offers the settings link', async (label, method, expectedMessage) => {
  platform.photoPicker[method].mockResolvedValue({ status: 'denied' });
  await openCapture(testContext);

  await pressControl(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('discarding the form deletes the photos that it took', async () => {
  await openCapture(testContext);
  await pressControl('Camera');

  await pressControl('Close');
  await pressControl('Discard');

  expect(platform.fileStorage.files.size).toBe(0);
});
