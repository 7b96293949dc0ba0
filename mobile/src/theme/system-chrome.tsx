import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { usePalette, useScheme } from './use-theme';

/** Themes what the system draws: its bars, the keyboard, menus and the window behind transitions. */
export function SystemChrome() {
  const preference = usePreferences((state) => state.theme);
  const { canvas } = usePalette();
  const barContent = useScheme() === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(canvas);
  }, [canvas]);

  return (
    <>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
    </>
  );
}
