import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { readSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { readGarage } from '@/data/vehicles';
import { SESSION, type Session, SessionContext } from '@/state/session';
import { StoreContext } from '@/state/store';
import { Appearance } from './Appearance';
import { Navigator } from './Navigator';
import { deviceSettings, openStore } from './openStore';
import { OpenElsewhere, StartFailure } from './StartScreens';

// By default the cache tells the screens on a timer, which costs a frame after a tap.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  // Only a write changes what was read, and the network plays no part.
  const queries = { networkMode: 'always', staleTime: Infinity, retry: false } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

export function App(): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={client}>
        <Start />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

async function readSession({ db }: Store): Promise<Session> {
  const [settings, garage] = await Promise.all([readSettings(db), readGarage(db)]);
  return { settings, ...garage };
}

function Start(): ReactNode {
  const [isOpenElsewhere, setOpenElsewhere] = useState(false);
  const client = useQueryClient();
  const [initialSettings] = useState(deviceSettings);
  const opening = useQuery({
    queryKey: ['store'],
    queryFn: () => openStore(() => setOpenElsewhere(true)),
    staleTime: 'static',
  });
  const store = opening.data;
  const session = useQuery({
    queryKey: [SESSION, opening.dataUpdatedAt],
    queryFn: store ? () => readSession(store) : skipToken,
  });
  const failed = [opening, session].find(({ error }) => error);

  return (
    <Appearance settings={session.data?.settings ?? initialSettings}>
      {store && session.data ? (
        <StoreContext value={store}>
          <SessionContext value={session.data}>
            <Navigator hasVehicle={session.data.active !== null} />
          </SessionContext>
        </StoreContext>
      ) : failed ? (
        <StartFailure
          error={failed.error}
          onRetry={() => opening.refetch().then(() => client.invalidateQueries())}
        />
      ) : (
        isOpenElsewhere && <OpenElsewhere />
      )}
    </Appearance>
  );
}
