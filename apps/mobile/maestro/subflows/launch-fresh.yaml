# Starts the app with no account.
# Not yet run on a device.
appId: org.waxwing.messenger
---
# iOS keeps Keychain items when an app's data is erased.
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil:
    visible: Connect to a server
    timeout: 60000
