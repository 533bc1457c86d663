appId: tw.shunlu.navigator
---
- tapOn: Backup
- tapOn: Import backup
- tapOn: ${FILE}.*
