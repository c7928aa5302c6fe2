import {
  answerNoaaRequest,
  getRequestKind,
  type NoaaRequestKind,
  type NoaaResponse,
} from './fakeNoaa';
import type { NetworkService } from '../../src/services/network';

export interface FakeNetwork extends NetworkService {
  isConnected: boolean;
  requestedUrls: URL[];
  /** Fixed answers that replace the stand-in's. A `timeout` never answers. */
  noaaOverrides: Partial<Record<NoaaRequestKind, NoaaResponse | 'timeout' | null>>;
}

function waitUntilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** A network whose only host is the NOAA stand-in. It opens no socket. */
export function createFakeNetwork(): FakeNetwork {
  const fake: FakeNetwork = {
    isConnected: true,
    requestedUrls: [],
    noaaOverrides: {},
    isOnline: async () => fake.isConnected,
    async fetch(urlText, { signal }) {
      if (!fake.isConnected) throw new TypeError('Network request failed');
      const url = new URL(urlText);
      fake.requestedUrls.push(url);
      const response = fake.noaaOverrides[getRequestKind(url)] ?? answerNoaaRequest(url);
      if (response === 'timeout') return waitUntilAborted(signal);
      return { status: response.status, text: async () => response.body };
    },
  };
  return fake;
}
