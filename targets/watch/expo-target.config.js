/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'EBikeWatch',
  displayName: 'E Bike Heart Rate',
  bundleIdentifier: '.watchkitapp',
  // The watchOS release that pairs with iOS 16, the phone app's minimum.
  deploymentTarget: '9.0',
  icon: '../../assets/images/watch-icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
