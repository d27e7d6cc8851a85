/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch-widget',
  displayName: 'Pacenote',
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
