const KEY_VALUE_STORE = 'com.apple.developer.ubiquity-kvstore-identifier';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch',
  displayName: 'Pacenote',
  bundleIdentifier: '.watch',
  deploymentTarget: '11.0',
  // The phone's black icon would have no outline on the watch's black display.
  icon: '../../assets/watch-icon.png',
  frameworks: ['HealthKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`],
    [KEY_VALUE_STORE]: ios.entitlements[KEY_VALUE_STORE],
  },
});
