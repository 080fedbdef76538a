export { KeyboardPanel } from '../player/keys/KeyboardPanel';
