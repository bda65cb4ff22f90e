import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each colour scheme, on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByScheme.get(theme.scheme) ?? StyleSheet.create(buildStyles(theme));
    stylesByScheme.set(theme.scheme, styles);
    return styles;
  };
}
