import { screen } from '@testing-library/react-native';

import { launchApp, launchOnNewDevice, pressButton } from '../helpers/app';
import { createDevice } from '../helpers/device';

describe('a database from a newer release', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    device.databaseFile.runSql('PRAGMA user_version = 99');
    await launchApp(device);
  });

  it('is explained and left whole', () => {
    expect(screen.getByText(/saved by a newer version of Hiyori/)).toBeVisible();
    expect(device.databaseFile.runSql('SELECT * FROM cycle_profile')).toHaveLength(1);
  });

  it('is replaced after a confirmed reset', async () => {
    await pressButton('Delete data and start over');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

describe('a database that fails to open once', () => {
  async function launchWithFailedOpen(options) {
    const device = await createDevice(options);
    jest.spyOn(device.databaseFile, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await launchApp(device);
  }

  it('opens on Retry', async () => {
    await launchWithFailedOpen();

    await pressButton('Retry');

    expect(screen.getByText('Today · Tue, Jan 26')).toBeVisible();
  });

  it('is explained in the device’s language', async () => {
    await launchWithFailedOpen({ locale: { languageTags: ['ja-JP'] } });

    expect(screen.getByText('データを開けません')).toBeVisible();
  });
});

describe('a render error', () => {
  /** The month grid cannot be built with a firstWeekday of NaN. */
  async function causeRenderError(buttonName, settings) {
    await launchOnNewDevice({ locale: { firstWeekday: NaN }, settings });
    await pressButton(buttonName);
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => {
    console.error.mockRestore();
    global.__DEV__ = true;
  });

  it('shows the error screen in the chosen language', async () => {
    await causeRenderError('生理が始まった', { language: 'ja' });

    expect(screen.getByText('問題が発生しました')).toBeVisible();
  });

  it('returns to Forecast on Retry', async () => {
    await causeRenderError('My period started');

    await pressButton('Retry');

    expect(screen.getByText('Today · Tue, Jan 26')).toBeVisible();
  });

  it('is logged without its message in a release', async () => {
    global.__DEV__ = false;

    await causeRenderError('My period started');

    const loggedErrors = console.error.mock.calls
      .flat()
      .filter((argument) => argument instanceof Error);
    expect(loggedErrors.map(String)).toEqual(['RangeError']);
  });
});
