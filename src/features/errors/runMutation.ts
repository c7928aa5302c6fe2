import {
  MutationObserver,
  type MutationObserverOptions,
  type QueryClient,
} from '@tanstack/react-query';

/** Runs a mutation outside React. Never rejects, because its failure goes to the banner. */
export async function runMutation<Variables>(
  queryClient: QueryClient,
  options: MutationObserverOptions<void, Error, Variables>,
  variables: Variables,
): Promise<void> {
  const observer = new MutationObserver(queryClient, options);
  await Promise.allSettled([observer.mutate(variables)]);
  // Lets the cache collect the mutation.
  observer.reset();
}
