import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { DevRoot } from './DevRoot';

// Takes a tab that is out of view off the page, as a phone does, so that the Tab key skips it.
enableScreens();
registerRootComponent(DevRoot);
