"""gunicorn reads the port from PORT and the worker count from WEB_CONCURRENCY."""

import gc
import os

import gevent

wsgi_app = "roundcall:create_app(socket_async_mode='gevent')"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each phone holds one WebSocket and a few HTTP connections.
worker_connections = 4000
keepalive = 75
# Open WebSockets never finish by themselves, and phones reconnect.
graceful_timeout = 5

# This debugging aid keeps a stack trace for each of a socket's greenlets.
gevent.config.track_greenlet_tree = False

# A large bracket creates thousands of objects that reference counting frees. At the default
# threshold of 700, the collector would scan them many times in each request.
GARBAGE_COLLECTION_THRESHOLD = 20_000


def post_worker_init(worker: object) -> None:
    """Exclude the application's permanent objects from garbage collection."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
