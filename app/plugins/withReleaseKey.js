const { withAppBuildGradle } = require('expo/config-plugins');

// Without the properties, Gradle refuses a release build and still makes a debug one.
const SIGNING = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('FLEET_KEYSTORE')) {
                storeFile file(FLEET_KEYSTORE)
                storePassword FLEET_KEYSTORE_PASSWORD
                keyAlias FLEET_KEY_ALIAS
                keyPassword FLEET_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

// Expo's template signs a release with the debug key, with which anyone could sign an update to it.
module.exports = (config) =>
  withAppBuildGradle(config, (result) => {
    if (!result.modResults.contents.includes(SIGNING)) result.modResults.contents += SIGNING;
    return result;
  });
