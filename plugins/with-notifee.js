const { withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = "$rootDir/../node_modules/@notifee/react-native/android/libs" }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

// Notifee asks for any version of its core, so only the copy in its npm package may answer.
function withRepository(config) {
  return withProjectBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(REPOSITORY)) gradle.modResults.contents += REPOSITORY;
    return gradle;
  });
}

function withIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { platformProjectRoot, projectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'assets/identity/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withIcon(withRepository(config));
