# North through 自強隧道, with the position stuck at its portal meanwhile.
appId: tw.shunlu.navigator
name: '7: the position runs on through a tunnel'
---
- runFlow: ../steps/first-run.yaml
- setLocation: { latitude: 25.08600, longitude: 121.54968 }
- runFlow: { file: ../steps/start-guidance.yaml, env: { QUERY: '25.1009, 121.5494' } }
- travel:
    points: ['25.08600, 121.54968', '25.08720, 121.54957']
    speed: 14
- assertVisible: Tunnel.*
- extendedWaitUntil: { notVisible: Tunnel.*, timeout: 55000, optional: true }
- travel:
    points: ['25.09442, 121.54890', '25.09520, 121.54880']
    speed: 14
- assertNotVisible: Tunnel.*
- assertVisible: End
