# Without the camera permission, an address can still be typed.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/onboard.yaml
- launchApp:
    permissions:
      camera: deny
- tapOn: Start a chat
- tapOn: Scan a code
# Android asks again after a revoked permission.
- tapOn:
    text: Don.t allow
    optional: true
- assertVisible: Camera access is off
- tapOn: Type it instead
- assertVisible: Address or alias
