# Fills in "Choose your server" with SERVER and NAME.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- tapOn: Server address
- inputText: ${SERVER}
- pressKey: Enter
- assertVisible: .*Open to all.*
- scrollUntilVisible:
    element: Your name
- tapOn: Your name
- inputText: ${NAME}
- pressKey: Enter
- tapOn: Create my identity
- assertVisible: No chats yet – scan or enter an address.
