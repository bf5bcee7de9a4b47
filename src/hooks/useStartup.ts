// The package root imports every weight, at 2 MB each.
import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_500Medium } from '@expo-google-fonts/google-sans/500Medium';
import { GoogleSans_700Bold } from '@expo-google-fonts/google-sans/700Bold';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/database/migrate';
import { loadRecords } from '@/redux/thunks/startupThunks';

import { useServices } from './useServices';
import { useStoreDispatch } from './useStore';

export type StartupStatus = 'loading' | 'ready' | 'newerDatabase' | 'unreadableDatabase';

/** Loads the fonts and the database behind the splash screen. */
export function useStartup(): { status: StartupStatus; retryStartup: () => void } {
  const dispatch = useStoreDispatch();
  const { systemUi } = useServices();
  const [databaseStatus, setDatabaseStatus] = useState<StartupStatus>('loading');
  // When a font fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts({
    GoogleSans_400Regular,
    GoogleSans_500Medium,
    GoogleSans_700Bold,
  });
  const status = areFontsLoaded || fontError ? databaseStatus : 'loading';

  const loadDatabase = useCallback(() => {
    dispatch(loadRecords()).then(
      () => setDatabaseStatus('ready'),
      (error) =>
        setDatabaseStatus(
          error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase',
        ),
    );
  }, [dispatch]);

  useEffect(loadDatabase, [loadDatabase]);
  useEffect(() => {
    if (status !== 'loading') systemUi.hideSplashScreen();
  }, [status, systemUi]);

  return { status, retryStartup: loadDatabase };
}
