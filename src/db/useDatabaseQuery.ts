import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import { type Session, useDatabase } from './database';

/** Returns undefined until the read has succeeded. A failed read goes to the error banner. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (session: Session) => Promise<Data>,
  options: { keepsPreviousData?: boolean } = {},
): Data | undefined {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey,
    queryFn: () => database.read(readData),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  }).data;
}
