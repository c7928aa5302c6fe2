import { addFreshFavourite, FIXED_HILO_RESPONSE } from '../factories/tides';
import { launchRuntime } from '../launchRuntime';
import { pressButton, pressControl, renderApp, typeText } from '../renderApp';

it('check 8: schedules 15:30 UTC for a reminder 30 minutes before a high at 16:00 UTC', async () => {
  const runtime = await launchRuntime();
  runtime.services.network.noaaOverrides.hilo = FIXED_HILO_RESPONSE;
  await renderApp(await addFreshFavourite(runtime));
  await pressButton(/^Newport, RI/);
  await pressButton('Reminders');
  await pressButton('Add reminder');

  await pressControl('radio', 'High tide');
  await typeText('Minutes ahead', '30');
  await pressButton('Save reminder');

  expect(runtime.services.notifications.listPending()).toMatchObject([
    {
      title: 'High tide in 30 min',
      body: expect.stringContaining('Newport, RI: 3.9 ft at 12:00 PM'),
      triggerAtMs: Date.parse('2027-06-14T15:30Z'),
    },
  ]);
});
