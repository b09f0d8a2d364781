const { withAndroidManifest } = require('expo/config-plugins');

const intentFor = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

// From Android 11, canOpenURL answers no for any scheme that the manifest does not ask about.
module.exports = (config) =>
  withAndroidManifest(config, (result) => {
    const { manifest } = result.modResults;
    manifest.queries = [...(manifest.queries ?? []), { intent: ['mailto', 'tel'].map(intentFor) }];
    return result;
  });
