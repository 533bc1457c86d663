appId: tw.shunlu.navigator
---
- tapOn: Search
- tapOn: { text: Clear search, optional: true }
- tapOn: Search for a destination|Address, place or initials
- inputText: ${QUERY}
- pressKey: Enter
