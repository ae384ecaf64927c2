import { act, renderAsync } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { createStore } from 'zustand/vanilla';

import { AppStateContext } from '@/state/hooks';

import { useEndpointStatus } from './useEndpointStatus';

const UNRESPONSIVE_LAMP = { accessoryId: 'lamp', kind: 'light', characteristics: {} };
const UNREAD_PLUG = { accessoryId: 'plug', kind: 'plug', characteristics: {} };
const PENDING_PROMISE = new Promise(() => {});

it('ignores an unrelated live change while a deferred render has another endpoint', async () => {
  const connections = new Map([['lamp', 'notResponding']]);
  const appState = { live: { store: createStore(() => ({ values: new Map(), connections })) } };
  const onRender = jest.fn();
  function Status({ endpoint }) {
    const deferredEndpoint = useDeferredValue(endpoint);
    onRender(useEndpointStatus(deferredEndpoint));
    if (deferredEndpoint === UNREAD_PLUG) use(PENDING_PROMISE);
    return null;
  }
  const createTree = (endpoint) => (
    <AppStateContext value={appState}>
      <Suspense>
        <Status endpoint={endpoint} />
      </Suspense>
    </AppStateContext>
  );
  const { rerenderAsync } = await renderAsync(createTree(UNRESPONSIVE_LAMP));
  await rerenderAsync(createTree(UNREAD_PLUG));
  onRender.mockClear();

  await act(async () => appState.live.store.setState({ values: new Map([['other', true]]) }));

  expect(onRender).not.toHaveBeenCalled();
});
