import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDevApp } from './createDevApp';
import { DesktopPreview } from './panel/DesktopPreview';

const MIN_DESKTOP_WIDTH = 760;

const isBrowser = Platform.OS === 'web';
const parameters = new URLSearchParams(isBrowser ? window.location.search : '');
const isDesktop =
  isBrowser && window.innerWidth >= MIN_DESKTOP_WIDTH && !parameters.has('fullWindow');

registerRootComponent(isDesktop ? DesktopPreview : createDevApp(parameters));
