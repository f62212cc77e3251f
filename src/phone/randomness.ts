import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { Randomness } from '@/services/services';

// The synchronous getRandomBytes falls back to Math.random in a development build.
export const randomness: Randomness = { uuid: randomUUID, secureBytes: getRandomBytesAsync };
