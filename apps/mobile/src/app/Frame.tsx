import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, KeyboardAvoidingView, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themeSetting } from '../data/settings';
import { useFontScale } from '../platform/fontScale';
import { LookContext, palettes } from '../ui/theme';

/** Gives the theme and text size, and keeps every screen clear of the system's bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }) {
  const setting = themeSetting.use();
  const system = useColorScheme();
  const fontScale = useFontScale();
  const { top, left, right } = useSafeAreaInsets();
  const dark = (setting === 'system' ? system : setting) === 'dark';
  const look = useMemo(
    () => ({ colors: dark ? palettes.dark : palettes.light, fontScale }),
    [dark, fontScale],
  );
  // The keyboard, Android's navigation bar and the system's dialogs follow the chosen theme too. Not on web.
  useEffect(() => Appearance.setColorScheme?.(setting === 'system' ? 'unspecified' : setting), [setting]);
  return (
    <LookContext value={look}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          backgroundColor: look.colors.paper,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        {children}
      </KeyboardAvoidingView>
    </LookContext>
  );
}
