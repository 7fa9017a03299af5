from redis import Redis

# Without a timeout, a hung Redis blocks a request for over a minute.
REDIS_TIMEOUT_SECONDS = 1


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
