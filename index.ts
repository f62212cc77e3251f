import '@expo/metro-runtime';
// Hermes has no Intl.PluralRules. Each language's table brings its own rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { onLanguageChange } from '@/i18n/strings';
import { phoneServices } from '@/phone/phoneServices';
import { renameChannels } from '@/phone/reminderChannels';
import { Root } from '@/Root';
import { phoneTimerSurface } from './targets/phoneTimerSurface';

// The splash stays until the chosen appearance is known, so the other one never flashes.
void preventAutoHideAsync();

onLanguageChange(renameChannels);

const services = { ...phoneServices, timerSurface: phoneTimerSurface(phoneServices) };

registerRootComponent(() => createElement(Root, { services }));
