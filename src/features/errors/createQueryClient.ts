import {
  hashKey,
  MutationCache,
  MutationObserver,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';

import { describeError } from './describeError';
import type { FailureStore } from './failureStore';
import { t } from '../../i18n/translate';

declare module '@tanstack/react-query' {
  interface Register {
    /** Queries of the database have none. */
    queryMeta: { failureTitle: string };
    mutationMeta: {
      failureTitle: string;
      /** The first elements of the query keys that the mutation outdates. */
      invalidates?: string[];
    };
  }
}

/** The variables are part of the ID, so that two unsaved records are both kept for Retry. */
export function getMutationFailureId(failureTitle: string, variables: unknown): string {
  return hashKey([failureTitle, variables]);
}

function invalidatePrefix(queryClient: QueryClient, queryKey: string[]): void {
  // Invalidation alone would let a first read that began before the write count as current.
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

export function invalidateQueries(queryClient: QueryClient, keys: string[]): void {
  for (const key of keys) invalidatePrefix(queryClient, [key]);
}

export function invalidateAllQueries(queryClient: QueryClient): void {
  invalidatePrefix(queryClient, []);
}

/** Creates the client through which every failed read or write reaches the error banner. */
export function createQueryClient(failureStore: FailureStore): QueryClient {
  const { addFailure, removeFailure } = failureStore.getState();

  const queryCache = new QueryCache({
    onSuccess: (_data, { queryHash }) => removeFailure(queryHash),
    onError(error, { meta, queryHash, queryKey }) {
      addFailure({
        id: queryHash,
        title: meta?.failureTitle ?? t('errors.read'),
        requiresRetry: meta === undefined,
        reason: describeError(error),
        retry: () => queryClient.refetchQueries({ queryKey, exact: true }),
      });
    },
  });

  const mutationCache = new MutationCache({
    onSettled(_data, error, variables, _context, { meta, options }) {
      const title = meta?.failureTitle ?? t('errors.unexpected');
      const id = getMutationFailureId(title, variables);
      if (error) {
        addFailure({
          id,
          title,
          reason: describeError(error),
          retry: () => new MutationObserver(queryClient, options).mutate(variables),
        });
      } else {
        removeFailure(id);
        invalidateQueries(queryClient, meta?.invalidates ?? []);
      }
    },
  });

  // SQLite is local: results stay valid until a write invalidates them, online or not.
  const queryClient: QueryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
