import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/services/storage';

// An overwrite cannot change this later, and the default fails whenever the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secrets: SecretStore = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, secret) => SecureStore.setItemAsync(name, secret, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
