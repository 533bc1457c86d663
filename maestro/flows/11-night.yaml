# Maestro can't set the clock or read a colour: this goes to where it is midnight, and takes a picture.
appId: tw.shunlu.navigator
name: '11: the night theme follows sunset'
---
- runFlow: ../steps/first-run.yaml
- evalScript: ${output.midnight = ((540 - new Date().getUTCHours() * 15) % 360) - 180}
- setLocation:
    latitude: 0
    longitude: ${output.midnight}
- launchApp
- tapOn: Settings
- assertVisible: Day/night mode
- takeScreenshot: must-be-night
