// First, so that the fonts load while the rest starts.
import './src/lib/adapters/fonts';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
