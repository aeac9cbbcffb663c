name: Bug report
description: Something in the app, the server or the docs is wrong.
labels: [bug]
body:
  - type: markdown
    attributes:
      value: >-
        Report a vulnerability privately, from the Security tab. Issues are public: remove addresses,
        invite codes and messages from logs and screenshots.
  - type: dropdown
    id: component
    attributes:
      label: Where
      options: [Android app, iOS app, Server, Development set-up, Docs]
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: Version
      description: From Settings, About and licences, or from `waxwing-server --version`.
    validations:
      required: true
  - type: textarea
    id: steps
    attributes:
      label: Steps to reproduce
      description: What you did, what you expected, and what happened instead.
    validations:
      required: true
  - type: textarea
    id: environment
    attributes:
      label: Environment
      description: >-
        For the app: the phone, its system version and the push method. For a server: the proxy, the
        output of `waxwing-server check`, and the log.
