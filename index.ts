import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { startApp } from './src/state/session';

preventAutoHideAsync().catch(console.warn);
void startApp();
registerRootComponent(App);
