import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/storage';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  write: (key, value) => AsyncStorage.setItem(key, value),
};
