import { createContext, use } from 'react';
import { THEMES, type Theme } from '@/theme/themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);
