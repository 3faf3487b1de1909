"""gunicorn reads the port from PORT and the worker count from WEB_CONCURRENCY."""

import os

wsgi_app = "roundcall:create_app(socket_async_mode='gevent')"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each phone holds one WebSocket and a few HTTP connections.
worker_connections = 4000
keepalive = 75
# Open WebSockets never finish by themselves, and phones reconnect.
graceful_timeout = 5
