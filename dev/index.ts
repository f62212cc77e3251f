import '@expo/metro-runtime';
import { onLanguageChange, translator } from '@/i18n/strings';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot';
import { claimCarryingTouches } from './page/carrying';
import { supportKeyboard } from './page/keyboard';
import { reportMovedViews } from './page/moves';
import { speakTextLabels } from './page/spokenText';
import { followTextSize } from './page/textSize';
import './page/page.css';

supportKeyboard();
followTextSize();
claimCarryingTouches();
reportMovedViews();
speakTextLabels();
onLanguageChange(() => (document.documentElement.lang = translator().locale));

// react-native-web catches an error as it loads. Under DevTools, V8 would parse the whole bundle
// again for that error's stack, if the bundle's own frame were on it.
queueMicrotask(() => registerRootComponent(DevRoot));
