// Bundles for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './expo.mjs';

runExpo(['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.cache/phones']);
