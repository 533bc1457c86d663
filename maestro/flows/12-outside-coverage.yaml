appId: tw.shunlu.navigator
name: '12: a point outside the coverage is refused'
---
- runFlow: ../steps/first-run.yaml
- runFlow: { file: ../steps/search.yaml, env: { QUERY: '24.48, 118.09' } }
- assertVisible: Outside map coverage
