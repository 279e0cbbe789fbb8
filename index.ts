import './src/services/device/noEval';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { settleIn } from './src/services/device/installation';
import { startApp } from './src/state/session';

preventAutoHideAsync().catch(console.warn);
settleIn().catch(console.warn);
void startApp();
registerRootComponent(App);
