appId: tw.shunlu.navigator
---
- launchApp:
    clearState: true
    permissions: { all: allow }
- setLocation: { latitude: 25.0463, longitude: 121.5175 }
- tapOn: Get started
- tapOn: Continue
- tapOn: Download map.*
- extendedWaitUntil: { visible: Open the map, timeout: 600000 }
- tapOn: Open the map
