import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from '@/phone/phoneServices';
import { Root } from '@/Root';

registerRootComponent(() => createElement(Root, { services: phoneServices }));
