import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from '@/phone/phoneServices';
import { Root } from '@/Root';
import { phoneTimerSurface } from './targets/phoneTimerSurface';

const services = { ...phoneServices, timerSurface: phoneTimerSurface(phoneServices) };

registerRootComponent(() => createElement(Root, { services }));
