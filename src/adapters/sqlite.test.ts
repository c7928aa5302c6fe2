import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('rejects with the error of the execution and not that of finalizeAsync', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () => Promise.reject(new Error('finalize failed')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  const executeSql = await sqlite.openConnection();

  await expect(executeSql('DELETE FROM trips', [])).rejects.toThrow('disk is full');
});
