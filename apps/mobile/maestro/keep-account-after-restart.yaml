# An identity survives a restart, which reads the keychain and the encrypted database.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/onboard.yaml
- launchApp
- tapOn: Show my code
- assertVisible: .*Ada.*
- assertVisible: QR code of your address
