import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '@/domain/limits';

export const applyAppearance = (appearance: Appearance): void =>
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
