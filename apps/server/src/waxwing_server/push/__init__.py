"""Content-free wakes over Web Push."""
