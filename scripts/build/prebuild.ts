// Generates ios/ and android/. Prebuild would add Expo and React to the server's dependencies, so
// package.json is put back as it was, with any edits that it held.
import { readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './expo-export';

const manifest = readFileSync('package.json');
try {
  runExpo(process.cwd(), ['prebuild', '--no-install', ...process.argv.slice(2)]);
} finally {
  writeFileSync('package.json', manifest);
}
