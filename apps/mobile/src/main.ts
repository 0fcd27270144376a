import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { listenForControlKeys } from './platform/controlKeys';

listenForControlKeys();
registerRootComponent(App);
