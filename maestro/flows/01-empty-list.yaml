appId: tw.shunlu.navigator
name: '1: a fresh list is empty and points to Search'
---
- runFlow: ../steps/first-run.yaml
- tapOn: My List
- assertVisible: No saved places yet
- assertVisible: Go to Search
