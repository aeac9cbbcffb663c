# A first message from another server is a request until it is accepted.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/send-first-message.yaml
- tapOn: Back
- tapOn: Accounts and settings.*
- tapOn: .*@localhost:8101.*1 request.*
- tapOn: Requests \(1\)
- assertVisible: .*Hello from Ben.*
- tapOn: Accept .*
- tapOn: Message
- inputText: Hello from Ada
- tapOn: Send
- assertVisible: 'You: Hello from Ada, .*, Delivered'
