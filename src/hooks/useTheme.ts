import { createContext, use } from 'react';
import type { Scheme } from '@/theme/palette';
import { themeFor, type Theme } from '@/theme/themes';

export const SchemeContext = createContext<Scheme>('light');

export const useTheme = (): Theme => themeFor(use(SchemeContext));
