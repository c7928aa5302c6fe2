import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '../features/settings/settingsStore';
import { PaletteNameContext } from '../theme/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useSetting('appearance');
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paletteName = appearance === 'system' ? systemPaletteName : appearance;
  return (
    <PaletteNameContext value={paletteName}>
      <StatusBar style={paletteName === 'light' ? 'dark' : 'light'} />
      {children}
    </PaletteNameContext>
  );
}
