import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { DatabaseContext } from '../db/database';
import { AnchorMonitorContext } from '../features/anchor/anchorMonitor';
import { FailureStoreContext } from '../features/errors/failureStore';
import { LocationTrackerContext } from '../features/location/locationTracker';
import { MapDownloaderContext } from '../features/offlineMaps/mapDownloader';
import { SettingsStoreContext } from '../features/settings/settingsStore';
import { TripRecorderContext } from '../features/trips/recording/tripRecorder';
import { ServicesContext } from '../services/services';
import { type Runtime, RuntimeContext } from '../workflows/runtime';

/** Gives each feature its own part of the runtime, because no feature may import the whole. */
export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <DatabaseContext value={runtime.database}>
          <QueryClientProvider client={runtime.queryClient}>
            <FailureStoreContext value={runtime.failures}>
              <SettingsStoreContext value={runtime.settings}>
                <LocationTrackerContext value={runtime.locationTracker}>
                  <TripRecorderContext value={runtime.tripRecorder}>
                    <AnchorMonitorContext value={runtime.anchorMonitor}>
                      <MapDownloaderContext value={runtime.mapDownloader}>
                        {children}
                      </MapDownloaderContext>
                    </AnchorMonitorContext>
                  </TripRecorderContext>
                </LocationTrackerContext>
              </SettingsStoreContext>
            </FailureStoreContext>
          </QueryClientProvider>
        </DatabaseContext>
      </ServicesContext>
    </RuntimeContext>
  );
}
