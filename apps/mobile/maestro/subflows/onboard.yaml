# Erases the app and registers Ada on the first development server.
# Not yet run on a device.
appId: org.waxwing.messenger
---
- runFlow: launch-fresh.yaml
- tapOn: Connect to a server
- runFlow:
    file: create-identity.yaml
    env:
      SERVER: localhost:8101
      NAME: Ada
