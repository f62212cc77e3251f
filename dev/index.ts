import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot';
import { claimCarryingTouches } from './page/carrying';
import { supportKeyboard } from './page/keyboard';
import './page/page.css';

supportKeyboard();
claimCarryingTouches();
registerRootComponent(DevRoot);
