import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewPage } from './src/panel/PreviewPage';
import { parameters } from './src/parameters';
import { PhoneScreen } from './src/screen/PhoneScreen';
import './src/global.css';

registerRootComponent(parameters.isScreenOnly ? PhoneScreen : PreviewPage);
