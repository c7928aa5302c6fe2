import { HARBOR } from './fixes';

export function createSpot(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    tripId: null,
    category: 'spot',
    name: 'The ledge',
    notes: '',
    createdAtMs: Date.now(),
    isDemo: false,
    ...HARBOR,
    ...overrides,
  };
}
