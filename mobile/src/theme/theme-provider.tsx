import { palettes } from '@household-care/core/theme';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { colorVariables } from './color-variables';
import { SystemChrome } from './system-chrome';
import { SchemeContext } from './use-theme';

const variables = { light: vars(colorVariables(palettes.light)), dark: vars(colorVariables(palettes.dark)) };

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <SchemeContext value={scheme}>
      <SystemChrome />
      <View style={variables[scheme]} className="flex-1">
        <View className="flex-1 bg-canvas">{children}</View>
      </View>
    </SchemeContext>
  );
}
