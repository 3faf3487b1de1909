"""The Roundcall server."""

from roundcall.application import create_app

__all__ = ["create_app"]
