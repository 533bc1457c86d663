appId: tw.shunlu.navigator
name: '2: a saved address and its new name survive a restart'
---
- runFlow: ../steps/first-run.yaml
- runFlow:
    file: ../steps/save-place.yaml
    env: { QUERY: 'No. 7, Sec. 5, Xinyi Rd., Taipei', NAME: Office }
- tapOn: My List
- tapOn: Edit Office
- tapOn: { id: place-name }
- eraseText
- inputText: HQ
- pressKey: Enter
- tapOn: Save
- launchApp
- tapOn: My List
- assertVisible: Edit HQ
- assertNotVisible: Edit Office
