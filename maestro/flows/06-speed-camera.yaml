# South on 建國快速道路. Listen for the tone, and the louder one after it.
appId: tw.shunlu.navigator
name: '6: at 90 km/h a camera with a limit of 70 alerts at about 375 m'
---
- runFlow: ../steps/first-run.yaml
- travel:
    points: ['25.06200, 121.53690', '25.05895, 121.53690', '25.05400, 121.53680']
    speed: 25
- assertVisible: .*over the limit
- assertVisible: Speed camera 70.*
