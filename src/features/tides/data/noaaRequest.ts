import { z } from 'zod';

import { t } from '../../../i18n/translate';
import { parseJson } from '../../../lib/parseJson';
import { SECOND_MS } from '../../../lib/time';
import type { Fetch } from '../../../services/network';
import { ExplainedError } from '../../errors/describeError';

const TIMEOUT_MS = 15 * SECOND_MS;
const errorBodySchema = z.object({ error: z.object({ message: z.string() }) });

type NoaaErrorKind =
  | 'offline'
  | 'timeout'
  | 'throttled'
  | 'unavailable'
  | 'noData'
  | 'refused'
  | 'webPage'
  | 'malformed';

export class NoaaError extends ExplainedError {
  readonly kind: NoaaErrorKind;

  constructor(kind: NoaaErrorKind, url: string, options?: ErrorOptions) {
    super(`GET ${url} failed: ${kind}`, t(`tides.noaaErrors.${kind}`), options);
    this.kind = kind;
  }
}

/** The timeout covers the body as well as the headers. */
async function fetchText(fetch: Fetch, url: string): Promise<{ status: number; body: string }> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw new NoaaError(controller.signal.aborted ? 'timeout' : 'offline', url, { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

function getErrorKind(status: number, body: string): NoaaErrorKind {
  if (status === 403 || status === 429) return 'throttled';
  if (status >= 500) return 'unavailable';
  // NOAA also sends error bodies with HTTP 200.
  const message = parseJson(body, errorBodySchema)?.error.message;
  if (message?.includes('Predictions data')) return 'noData';
  if (message !== undefined || status !== 200) return 'refused';
  return body.trimStart().startsWith('<') ? 'webPage' : 'malformed';
}

/** Returns the response as parsed by `schema`, or throws a NoaaError. */
export async function requestNoaa<Data>(
  fetch: Fetch,
  url: string,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const { status, body } = await fetchText(fetch, url);
  const data = status === 200 ? parseJson(body, schema) : null;
  if (data === null) throw new NoaaError(getErrorKind(status, body), url);
  return data;
}
