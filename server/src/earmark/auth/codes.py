"""Single-use sign-in codes. Redis holds keyed hashes of the address and of the code."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from earmark.errors import ApiError, ErrorCode
from earmark.resources import Resources
from earmark.settings import ApiSettings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def compute_keyed_hash(settings: ApiSettings, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{value}".encode(), "sha256").hexdigest()


@dataclass(frozen=True)
class SignInCodeStore:
    resources: Resources
    settings: ApiSettings

    async def save_code(self, email: str, code: str) -> None:
        """Replace any earlier code of `email`."""
        key = self._build_key(email)
        async with self.resources.redis.pipeline() as pipeline:
            pipeline.hset(key, mapping={"hash": self._hash_code(email, code), "attempt_count": 0})
            pipeline.expire(key, timedelta(minutes=CODE_LIFETIME_MINUTES))
            await pipeline.execute()

    async def consume_code(self, email: str, code: str) -> None:
        key = self._build_key(email)
        async with self.resources.redis.pipeline() as pipeline:
            pipeline.hget(key, "hash")
            pipeline.hincrby(key, "attempt_count")
            expected_hash, attempt_count = await pipeline.execute()

        if expected_hash is None:
            # HINCRBY has just created the key, without an expiry.
            await self.resources.redis.expire(key, timedelta(minutes=CODE_LIFETIME_MINUTES))
        if expected_hash is None or attempt_count > MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired or has no attempts left")
        if not hmac.compare_digest(expected_hash.decode(), self._hash_code(email, code)):
            raise ApiError(ErrorCode.CODE_INCORRECT, "code does not match")
        if not await self.resources.redis.delete(key):
            raise ApiError(ErrorCode.CODE_EXPIRED, "code was used by a concurrent request")

    def _build_key(self, email: str) -> str:
        return self.resources.build_redis_key("code", compute_keyed_hash(self.settings, email))

    def _hash_code(self, email: str, code: str) -> str:
        return compute_keyed_hash(self.settings, f"{email}:{code}")
