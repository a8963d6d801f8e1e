"""The stand-ins' state, in Redis because the API and the worker are separate processes."""

from uuid import UUID

from flask import current_app
from redis import Redis

SIGN_IN_CODES_KEY = "dev:sign-in-codes"
FAILURE_COUNTS_KEY = "dev:model-failure-counts"
MODEL_CALL_COUNTS_KEY = "dev:model-call-counts"
PUSH_COUNTS_KEY = "dev:push-counts"


class StandInState:
    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(redis_url, decode_responses=True)

    def store_sign_in_code(self, email: str, code: str) -> None:
        self._redis.hset(SIGN_IN_CODES_KEY, email, code)

    def get_sign_in_codes(self) -> dict[str, str]:
        codes = self._redis.hgetall(SIGN_IN_CODES_KEY)
        return {str(email): str(code) for email, code in codes.items()}

    def set_failure_count(self, user_id: UUID, failure_count: int) -> None:
        self._redis.hset(FAILURE_COUNTS_KEY, str(user_id), failure_count)

    def consume_failure(self, user_id: UUID) -> bool:
        """Decrement the user's failure count; return whether a failure remained."""
        return self._redis.hincrby(FAILURE_COUNTS_KEY, str(user_id), -1) >= 0

    def record_model_call(self, user_id: UUID) -> None:
        self._redis.hincrby(MODEL_CALL_COUNTS_KEY, str(user_id))

    def get_model_call_count(self, user_id: UUID) -> int:
        return int(self._redis.hget(MODEL_CALL_COUNTS_KEY, str(user_id)) or 0)

    def record_push(self, user_id: UUID) -> None:
        self._redis.hincrby(PUSH_COUNTS_KEY, str(user_id))

    def get_push_count(self, user_id: UUID) -> int:
        return int(self._redis.hget(PUSH_COUNTS_KEY, str(user_id)) or 0)


def get_stand_in_state() -> StandInState:
    state: StandInState = current_app.extensions["stand_in_state"]
    return state
