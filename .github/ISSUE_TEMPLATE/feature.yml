name: Feature request
description: Something that Waxwing should do. Groups and broadcasts are out of scope.
labels: [enhancement]
body:
  - type: textarea
    id: problem
    attributes:
      label: Problem
      description: What are you trying to do, and what prevents it?
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: Proposal
      description: Say whether it changes the protocol, or what a server or a contact can learn.
