import { createFailureStore } from './failureStore';

it('keeps a repeated failure behind a newer one', () => {
  const store = createFailureStore();

  for (const id of ['route', 'spot', 'route']) store.getState().addFailure({ id });

  expect(store.getState().failures).toEqual([{ id: 'route' }, { id: 'spot' }]);
});
