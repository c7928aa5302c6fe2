import { createRun } from '../factories/fixes';
import { readSharedText } from '../factories/transfer';
import { deliverFixes, launchRuntime } from '../launchRuntime';
import { openTab, pressButton, renderApp } from '../renderApp';

it('check 12: shares a trip with a pause as a GPX file with one track segment', async () => {
  const runtime = await launchRuntime();
  await runtime.tripRecorder.startTrip();
  await deliverFixes(runtime, createRun());
  await runtime.tripRecorder.pauseTrip();
  await runtime.tripRecorder.resumeTrip();
  await deliverFixes(runtime, createRun({ fromNorthM: 2000 }));
  await runtime.tripRecorder.endTrip('now');
  await renderApp(runtime);
  await openTab('Logbook');
  await pressButton(/^Morning trip/);

  await pressButton('Export GPX');

  expect(runtime.services.sharing.lastSharedFile).toMatchObject({
    name: 'Wakeline Morning trip 2027-06-12.gpx',
    mimeType: 'application/gpx+xml',
  });
  expect(readSharedText(runtime).match(/<trk>|<trkseg>/g)).toEqual(['<trk>', '<trkseg>']);
});
