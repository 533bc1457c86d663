# Run it against a server that gets no feed from shunlu traffic.
appId: tw.shunlu.navigator
name: '9: the preview says when live traffic is unavailable'
---
- runFlow: ../steps/first-run.yaml
- runFlow: { file: ../steps/preview-route.yaml, env: { QUERY: '24.8314, 121.7757' } }
- assertVisible: Live traffic unavailable
