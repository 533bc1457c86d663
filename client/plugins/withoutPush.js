const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for push, and Shunlu shows only local notices. Plugins act in
// reverse order, so this one is listed before it.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
