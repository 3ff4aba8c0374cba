import './src/device/polyfills';

import {registerRootComponent} from 'expo';

import {App} from './src/ui/App';

registerRootComponent(App);
