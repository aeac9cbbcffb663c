"""The Waxwing server: stores and forwards end-to-end encrypted envelopes."""

from importlib.metadata import version

__version__ = version("waxwing-server")
