import './browser/matchPhone.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { clearCaretOnBlur } from './browser/clearCaretOnBlur';
import { suppressClickAfterDrag } from './browser/suppressClickAfterDrag';
import { createDevApp } from './createDevApp';
import { DesktopPreview } from './panel/DesktopPreview';

const MIN_DESKTOP_WIDTH = 760;

const isBrowser = Platform.OS === 'web';
const parameters = new URLSearchParams(isBrowser ? window.location.search : '');
const isDesktop =
  isBrowser && window.innerWidth >= MIN_DESKTOP_WIDTH && !parameters.has('fullWindow');

if (isBrowser) {
  clearCaretOnBlur();
  suppressClickAfterDrag();
}

registerRootComponent(isDesktop ? DesktopPreview : createDevApp(parameters));
