import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { PreviewPage } from './src/panel/PreviewPage';
import { parameters } from './src/parameters';
import './src/global.css';

// Only the phone's frame loads the app.
const PhoneScreen = lazy(() => import('./src/screen/PhoneScreen'));

registerRootComponent(parameters.isScreenOnly ? PhoneScreen : PreviewPage);
