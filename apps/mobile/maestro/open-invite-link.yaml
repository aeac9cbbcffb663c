# A link starts the closed app and fills in the server without contacting it.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: subflows/launch-fresh.yaml
- stopApp
- openLink: waxwing://join/localhost:8101
# iOS asks before it opens a link in an app.
- tapOn:
    text: Open
    optional: true
- assertVisible: .*Waxwing hasn’t contacted this server yet.*
- tapOn: Check server
- assertVisible: .*Harbour Street.*
