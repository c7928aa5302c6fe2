import { SETTINGS_STORAGE_KEY } from './settingsStore';
import { createTestServices, launchRuntime, restartRuntime } from '../../../test/launchRuntime';

async function launchWithStoredSettings(json) {
  const services = createTestServices();
  await services.keyValue.setItem(SETTINGS_STORAGE_KEY, json);
  return launchRuntime(services);
}

it('keeps a change across a restart', async () => {
  const runtime = await launchRuntime();
  await runtime.settings.updateSettings({ appearance: 'night' });

  expect((await restartRuntime(runtime)).settings.getState().appearance).toBe('night');
});

it('replaces only the invalid field with its default', async () => {
  const runtime = await launchWithStoredSettings('{"distanceUnit":"km","speedUnit":"warp"}');

  expect(runtime.settings.getState()).toMatchObject({ distanceUnit: 'km', speedUnit: 'kn' });
});

it('tells the user when corrupt settings were reset', async () => {
  const runtime = await launchWithStoredSettings('{"distanceUn');

  expect(runtime.failures.getState().failures).toMatchObject([
    { title: 'Your settings were reset' },
  ]);
});
