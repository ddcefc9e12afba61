const fs = require('node:fs');
const path = require('node:path');

const hasIosServiceFile = fs.existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

// Crashlytics' symbol upload phase fails the build without the service file.
module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {ios: hasIosServiceFile ? {} : {scriptPhases: []}},
    },
  },
};
