# Removing the only account returns to the first screen, also after a restart.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/onboard.yaml
- tapOn: Accounts and settings.*
- tapOn: Settings
- scrollUntilVisible:
    element: Remove account
- tapOn: Remove account
- tapOn:
    text: Remove account
    below: Remove this account\?
- assertVisible: Connect to a server
- launchApp
- assertVisible: Connect to a server
