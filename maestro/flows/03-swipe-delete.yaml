appId: tw.shunlu.navigator
name: '3: a swiped place is gone for good after 6 s'
---
- runFlow: ../steps/first-run.yaml
- runFlow:
    file: ../steps/save-place.yaml
    env: { QUERY: 'No. 7, Sec. 5, Xinyi Rd., Taipei', NAME: Office }
- tapOn: My List
- swipe: { from: { text: Edit Office }, direction: LEFT }
- assertVisible: Undo
- extendedWaitUntil: { notVisible: Undo, timeout: 6000 }
- assertVisible: No saved places yet
