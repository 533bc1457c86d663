# First put ../files/version-9.json where the phone's file picker opens.
appId: tw.shunlu.navigator
name: '5: an unknown backup version changes nothing'
---
- runFlow: ../steps/first-run.yaml
- runFlow:
    file: ../steps/save-place.yaml
    env: { QUERY: 'No. 7, Sec. 5, Xinyi Rd., Taipei', NAME: Office }
- tapOn: My List
- runFlow: { file: ../steps/import-backup.yaml, env: { FILE: version-9 } }
- assertVisible: This file cannot be imported
- tapOn: OK
- assertVisible: Edit Office
