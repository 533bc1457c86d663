appId: tw.shunlu.navigator
---
- runFlow: search.yaml
- tapOn: .*Coordinates · .*
- tapOn: Navigate
- assertVisible: Recommended.*
