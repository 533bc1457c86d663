# Share sheets differ. Pass -e SAVE_TARGET=NAME if yours has no Save to Files.
appId: tw.shunlu.navigator
name: '4: a backup brings deleted places back'
---
- runFlow: ../steps/first-run.yaml
- runFlow:
    file: ../steps/save-place.yaml
    env: { QUERY: 'No. 7, Sec. 5, Xinyi Rd., Taipei', NAME: Office }
- runFlow:
    file: ../steps/save-place.yaml
    env: { QUERY: '24.8314, 121.7757', NAME: Spring }
- tapOn: My List
- tapOn: Backup
- tapOn: Export backup
- tapOn: ${SAVE_TARGET || 'Save to Files'}
- tapOn: Save
- swipe: { from: { text: Edit Office }, direction: LEFT }
- swipe: { from: { text: Edit Spring }, direction: LEFT }
- assertVisible: No saved places yet
- runFlow: { file: ../steps/import-backup.yaml, env: { FILE: shunlu-places } }
- tapOn: Replace
- assertVisible: .*5\.0 km.*
- assertVisible: .*35 km.*
