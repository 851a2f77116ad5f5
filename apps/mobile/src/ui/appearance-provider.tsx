import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useBrowserFontScale } from './browser-font-scale';
import { DisplayContext, getSizeClass, TWO_COLUMN_WIDTH } from './display';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

/** The only reader of the color scheme: Chromium drops the change event if a render reads it first. */
function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function DisplayProvider({ children }: { children: ReactNode }) {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const browserFontScale = useBrowserFontScale();
  const sizeClass = getSizeClass(width);
  const hasSideDock = width >= TWO_COLUMN_WIDTH;
  const fontScale = systemFontScale * browserFontScale;
  const display = useMemo(
    () => ({ sizeClass, hasSideDock, fontScale, browserFontScale }),
    [sizeClass, hasSideDock, fontScale, browserFontScale],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

/** Follows the system's color scheme, text size and window width. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider>
      <DisplayProvider>{children}</DisplayProvider>
    </ThemeProvider>
  );
}
