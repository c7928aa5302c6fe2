import { HARBOR } from './fixes';
import { createEmptyCatch } from '../../src/features/catches/catchRecord';
import { saveCatch } from '../../src/features/catches/catchRepository';
import { storePhoto } from '../../src/features/catches/photoFiles';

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

export function createCatch({ caughtAtMs = Date.now(), ...overrides } = {}) {
  return { ...createEmptyCatch(crypto.randomUUID(), caughtAtMs), species: 'Tautog', ...overrides };
}

export async function addCatch(runtime, overrides = {}) {
  const record = createCatch(overrides);
  await runtime.database.write((session) => saveCatch(session, record));
  return record;
}

export async function addCatchWithPhoto(runtime, overrides = {}) {
  const photoPath = await storePhoto(runtime.services, await runtime.services.photos.pickPhoto());
  return addCatch(runtime, { photoPath, ...overrides });
}
