import { Platform } from 'react-native';

// Each widget library does nothing under the other platform's preset.
jest.requireActual(Platform.OS === 'ios' ? './iosDisplays' : './androidDisplays');
