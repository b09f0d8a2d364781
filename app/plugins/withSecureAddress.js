const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function refusePlainAddress(config) {
  const { apiUrl } = config.extra;
  if (apiUrl && !apiUrl.startsWith('https://'))
    throw new Error(`API_URL must start with https://, but it is ${apiUrl}`);
  return config;
}

// A release cannot call plain http, and would only ever say that there is no connection.
// The check runs as a native project is generated, since the web build has no use for the address.
module.exports = (config) =>
  withInfoPlist(withAndroidManifest(config, refusePlainAddress), refusePlainAddress);
