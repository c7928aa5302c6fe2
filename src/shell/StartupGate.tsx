import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { type FontSource, useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { FailureScreen } from './FailureScreen';
import { describeError } from '../features/errors/describeError';
import { t } from '../i18n/translate';
import { HeroBackground } from '../ui/HeroCard';
import { useRuntime } from '../workflows/runtime';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...(MaterialCommunityIcons.font as Record<string, FontSource>),
};

type Startup = { status: 'starting' | 'ready' } | { status: 'failed'; reason: string };

/** Keeps the splash screen until the fonts and the runtime are ready, or shows why it failed. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { ensureStarted, services } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  // After a font error the app runs with the system font.
  const isWaiting = startup.status === 'starting' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (startup.status !== 'starting') return;
    ensureStarted().then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', reason: describeError(error) }),
    );
  }, [ensureStarted, startup.status]);

  useEffect(() => {
    if (!isWaiting) services.system.hideSplashScreen();
  }, [isWaiting, services]);

  if (isWaiting) return <HeroBackground />;
  if (startup.status !== 'failed') return children;
  return (
    <FailureScreen
      title={t('errors.startupTitle')}
      message={t('errors.startupMessage', { reason: startup.reason })}
      onRetry={() => setStartup({ status: 'starting' })}
    />
  );
}
