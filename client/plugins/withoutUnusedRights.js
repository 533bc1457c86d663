const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// expo-notifications always asks iOS for push, and expo-task-manager for background fetch. Shunlu
// uses neither. Plugins act in reverse order, so this one is listed before those two.
module.exports = (config) => {
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
  return withInfoPlist(config, (changed) => {
    const info = changed.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return changed;
  });
};
