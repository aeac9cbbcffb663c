# A message can be pinned, replied to and deleted.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/send-first-message.yaml
- longPressOn: 'You: Hello from Ben.*'
- tapOn: Pin
- assertVisible: 'You: Hello from Ben, .*, Pinned, .*'
- longPressOn: 'You: Hello from Ben.*'
- tapOn: Reply
- assertVisible: .*Replying to yourself.*
- tapOn: Message
- inputText: Are you there?
- tapOn: Send
- longPressOn: 'You: Hello from Ben.*'
- tapOn: Delete for me
- tapOn: Delete
- assertVisible: .*Message deleted\..*
- assertNotVisible: .*Hello from Ben.*
