import { sql } from 'drizzle-orm';

import { NewerSchemaError } from './database';
import { waypoints } from './schema/waypoints';
import { createSpot } from '../../test/factories/records';
import { launchRuntime, restartRuntime, selectRows } from '../../test/launchRuntime';
import { saveSpot } from '../features/spots/spotRepository';

it('rolls back a failed transaction and keeps a concurrent one', async () => {
  const runtime = await launchRuntime();

  await Promise.allSettled([
    runtime.database.write(async (session) => {
      await saveSpot(session, createSpot({ name: 'Rolled back' }));
      throw new Error('Injected failure');
    }),
    runtime.database.write((session) => saveSpot(session, createSpot({ name: 'Committed' }))),
  ]);

  expect(await selectRows(runtime, waypoints)).toMatchObject([{ name: 'Committed' }]);
});

it('refuses a database from a newer release', async () => {
  const runtime = await launchRuntime();
  await runtime.database.write((session) => session.run(sql`PRAGMA user_version = 99`));

  await expect(restartRuntime(runtime)).rejects.toThrow(NewerSchemaError);
});
