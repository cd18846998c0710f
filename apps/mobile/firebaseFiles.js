const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Firebase's native code stops a build that lacks its file, so each platform has it only when the file is here. */
module.exports = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };
