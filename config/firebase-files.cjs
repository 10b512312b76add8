const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** The Firebase project's files, or null when the app is built without crash reports. */
exports.firebaseFiles = function firebaseFiles() {
  const missing = Object.values(FILES).filter((file) => !existsSync(join(module.path, '..', file)));
  if (missing.length === 1) throw new Error(`Crash reports also need ${missing[0]}`);
  return missing.length === 0 ? FILES : null;
};
