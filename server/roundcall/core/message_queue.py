"""Carries Socket.IO messages between server processes through Redis."""

import logging
from collections.abc import Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

from roundcall.core.configuration import REDIS_TIMEOUT_SECONDS

RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RedisMessageQueue(PubSubManager):
    """Replaces python-socketio's RedisManager, whose retry delay grows to 60 s during an outage.

    `_publish` and `_listen` are the methods that PubSubManager leaves to its subclasses.
    """

    name = "redis"

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = Redis.from_url(
            url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )

    def _publish(self, data: dict[str, Any]) -> None:
        """PubSubManager has already delivered `data` to the sockets of this process."""
        try:
            self.redis.publish(self.channel, self.json.dumps(data))
        except RedisError as error:
            logger.error("Could not publish to Redis channel %s: %s", self.channel, error)

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self.redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError as error:
                logger.error("Could not subscribe to Redis channel %s: %s", self.channel, error)
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)
