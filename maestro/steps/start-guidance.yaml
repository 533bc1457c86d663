appId: tw.shunlu.navigator
---
- runFlow: preview-route.yaml
- tapOn: Start
- tapOn: Not now
