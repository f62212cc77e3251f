import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/services/services';

export const clipboard: Clipboard = { copyText: (text) => setStringAsync(text) };
