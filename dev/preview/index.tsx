// Fast Refresh works only when expo is the first import.
import { registerRootComponent } from 'expo';

import '@expo/metro-runtime';
import { launchApp } from './launch-app';
import { PreviewShell } from './panel/preview-shell';
import './preview.css';

const MIN_SHELL_WIDTH = 900;

// PreviewShell loads this page again in an iframe, which gives the app a window of a phone's size.
if (window === window.top && window.innerWidth >= MIN_SHELL_WIDTH) registerRootComponent(PreviewShell);
else void launchApp();
