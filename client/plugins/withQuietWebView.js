const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// Android's web view, which draws the map, reports usage to Google unless the app opts out.
module.exports = (config) =>
  withAndroidManifest(config, (changed) => {
    const application = getMainApplicationOrThrow(changed.modResults);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    return changed;
  });
