import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { Sharing } from '@/services/services';

export const sharing: Sharing = {
  async shareText({ name, text }) {
    await Share.share({ title: name, message: text }, { subject: name, dialogTitle: name });
  },
  copyText: (text) => setStringAsync(text),
};
