import { createRun } from '../../test/factories/fixes';
import { createGpx, createTrackXml, createWaypointXml } from '../../test/factories/gpx';
import { chooseFile, getControl, openTab, pressButton, startEmpty, test } from '../preview';
import { captureScreen, hideToast, LONG_NAME, preparePage } from './capture';

test.beforeEach(preparePage);

const GPX = createGpx(
  [
    createWaypointXml('The ledge'),
    createWaypointXml('The ledge'),
    createWaypointXml(`${LONG_NAME} And more.`),
    createWaypointXml('Nowhere', '', 99),
    '<rte><name>To Block Island</name></rte>',
    createTrackXml(createRun()),
  ].join(''),
);

test('files', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Logbook');
  await chooseFile(page, 'Import GPX', {
    name: 'a.gpx',
    mimeType: 'text/xml',
    buffer: Buffer.from(GPX.slice(0, 200)),
  });
  await captureScreen(page, 'import-refused');
  await chooseFile(page, 'Choose another file', {
    name: 'a.gpx',
    mimeType: 'text/xml',
    buffer: Buffer.from(GPX),
  });
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Import');
  await pressButton(page, 'Export');
  await hideToast(page);
  await pressButton(page, 'Last day');
  await captureScreen(page, 'export');
  await pressButton(page, 'Back');

  await openTab(page, 'Boat');
  await page.clock.setSystemTime(new Date('2027-08-01'));
  await getControl(page, 'button', 'Back up').waitFor();
  await captureScreen(page, 'boat-backup-due');
  await pressButton(page, 'Back up');
  await captureScreen(page, 'backup');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  await captureScreen(page, 'backup-saved-dialog');
  await pressButton(page, 'Yes, it’s saved');
  await chooseFile(page, /^Restore from a backup/, await (await download).path());
  await captureScreen(page, 'restore-preview');
});
