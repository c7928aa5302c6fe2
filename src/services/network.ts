export type Fetch = (
  url: string,
  options: { signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'text'>>;

export interface NetworkService {
  fetch: Fetch;
  isOnline: () => Promise<boolean>;
}
