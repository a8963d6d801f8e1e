"""Rate limits: `limiter` counts in Redis for single routes, `RequestCounter` for all routes."""

import time
from collections import Counter
from http import HTTPStatus
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from math import ceil

from flask import Flask, Response, current_app, request
from flask_limiter import Limiter, RateLimitExceeded
from limits import parse

from morrow.api.errors import ApiError, build_error_response
from morrow.context import get_settings
from morrow.settings import Settings

# One subscriber controls every address of a prefix of this length.
IPV6_PREFIX_BITS = 64
REDIS_TIMEOUT_SECONDS = 2


class TooManyRequestsError(ApiError):
    def __init__(self, reset_timestamp: float) -> None:
        delay_seconds = max(1, ceil(reset_timestamp - time.time()))
        message = f"Rate limit exceeded; retry in {delay_seconds} seconds."
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, "too_many_requests", message)
        self.headers = {"Retry-After": str(delay_seconds)}


def remove_port(address: str) -> str:
    """Some proxies append the source port, which differs with every connection."""
    if address.startswith("["):
        return address[1:].partition("]")[0]
    return address.partition(":")[0] if address.count(":") == 1 else address


def get_client_address() -> str:
    """Return the peer of the outermost trusted proxy; the client can forge earlier entries."""
    proxy_count = get_settings().trusted_proxy_count
    forwarded_for = request.headers.get("X-Forwarded-For")
    if proxy_count and forwarded_for:
        addresses = forwarded_for.split(",")
        if len(addresses) >= proxy_count:
            return remove_port(addresses[-proxy_count].strip())
    return request.remote_addr or "unknown"


def get_client_key() -> str:
    """Return the client's IPv4 address or IPv6 prefix."""
    address = get_client_address()
    if ":" not in address:
        return address
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    prefix = IPv6Network((int(ipv6_address), IPV6_PREFIX_BITS), strict=False)
    return str(ipv6_address.ipv4_mapped or prefix)


limiter = Limiter(get_client_key)


def enforce_rate_limit(rate_limit: str, scope: str, key: str) -> None:
    """Count a request under `key`, after its route's own limit and validation have passed.

    The route must also have a `limiter` decorator: its check selects the in-memory fallback
    while Redis is unreachable.
    """
    limit = parse(rate_limit)
    if not limiter.limiter.hit(limit, scope, key):
        raise TooManyRequestsError(limiter.limiter.get_window_stats(limit, scope, key).reset_time)


class RequestCounter:
    """A fixed-window limit per client and process, so that a request needs no Redis round trip."""

    def __init__(self, rate_limit: str) -> None:
        self._limit = parse(rate_limit)
        self._counts: Counter[str] = Counter()
        self._window_index = 0

    def count_request(self, client_key: str, timestamp: float) -> None:
        window_seconds = self._limit.get_expiry()
        window_index = int(timestamp // window_seconds)
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts = Counter()
        self._counts[client_key] += 1
        if self._counts[client_key] > self._limit.amount:
            raise TooManyRequestsError((window_index + 1) * window_seconds)


def enforce_request_rate_limit() -> None:
    counter: RequestCounter = current_app.extensions["request_counter"]
    counter.count_request(get_client_key(), time.time())


def convert_limiter_error(error: RateLimitExceeded) -> TooManyRequestsError:
    breached_limit = limiter.current_limit
    if breached_limit is None:
        return TooManyRequestsError(time.time() + error.limit.limit.get_expiry())
    return TooManyRequestsError(breached_limit.reset_at)


def handle_limiter_error(error: RateLimitExceeded) -> Response:
    return build_error_response(convert_limiter_error(error))


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.extensions["request_counter"] = RequestCounter(settings.request_rate_limit)
    app.before_request(enforce_request_rate_limit)

    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    app.config["RATELIMIT_IN_MEMORY_FALLBACK_ENABLED"] = True
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_limiter_error)
