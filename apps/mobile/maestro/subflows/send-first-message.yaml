# Registers Ada, then Ben on the second server, and leaves Ben in his chat with Ada.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: onboard.yaml
- tapOn: Show my code
- copyTextFrom: Alias [a-z2-7]{5}
- evalScript: ${output.alias = maestro.copiedText.slice(-5)}
- tapOn: Back
- tapOn: Accounts and settings.*
- tapOn: Add account
- runFlow:
    file: create-identity.yaml
    env:
      SERVER: localhost:8102
      NAME: Ben
- tapOn: Start a chat
- inputText: ${output.alias}@localhost:8101
- tapOn: Find
- assertVisible: .*Key matches this address.*
- tapOn: Open chat
- tapOn: Message
- inputText: Hello from Ben
- tapOn: Send
- assertVisible: 'You: Hello from Ben, .*, Sent'
