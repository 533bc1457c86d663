# Takes about half an hour. Point the camera at something that moves.
appId: tw.shunlu.navigator
name: '10: at the cap the oldest clip goes, and with all locked it stops'
---
- runFlow: ../steps/first-run.yaml
- tapOn: Settings
- scrollUntilVisible: { element: Decrease Storage cap }
- tapOn: { text: Decrease Storage cap, repeat: 7 }
- tapOn: 5 min
- tapOn: Dashcam
- tapOn: Start
- tapOn: I understand
# Four clips' time, of which the cap holds two.
- extendedWaitUntil: { visible: Recording stopped.*, timeout: 1230000, optional: true }
- assertVisible: Stop
- assertVisible: '[34]\d\d MB of 500 MB used'
- repeat:
    while: { visible: Lock Today.* }
    commands:
      - tapOn: Lock Today.*
- extendedWaitUntil: { visible: 'Recording stopped: locked clips.*', timeout: 310000 }
