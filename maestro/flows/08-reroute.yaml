# East along 信義路, and then beside it.
appId: tw.shunlu.navigator
name: '8: 60 m off the route for 6 s gives a new one'
---
- runFlow: ../steps/first-run.yaml
- setLocation: { latitude: 25.03327, longitude: 121.54500 }
- runFlow: { file: ../steps/start-guidance.yaml, env: { QUERY: '25.0330, 121.5600' } }
- travel:
    points:
      ['25.03327, 121.54500', '25.03324, 121.54650', '25.03265, 121.54700', '25.03264, 121.54725']
    speed: 10
- assertVisible: Off route.*
