import asyncio
import inspect
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import httpx

from earmark.auth.service import create_auth_session
from earmark.auth.tokens import encode_token
from earmark.clock import get_current_time
from earmark.users.models import User
from earmark.users.tiers import Tier

WAIT_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class SignedInUser:
    user_id: UUID
    email: str
    token: str


class UserClient(httpx.AsyncClient):
    def __init__(self, user, **options):
        super().__init__(headers={"Authorization": f"Bearer {user.token}"}, **options)
        self.user_id = user.user_id
        self.email = user.email
        self.token = user.token


async def create_signed_in_user(resources, tier=Tier.FREE):
    user = User(
        email=f"{uuid4().hex}@example.com",
        birth_year=2000,
        timezone="Europe/London",
        tier=tier,
        tier_expires_at=None if tier is Tier.FREE else get_current_time() + timedelta(days=30),
    )
    async with resources.create_session() as session:
        auth_session = await create_auth_session(session, user)
    return SignedInUser(user.id, user.email, encode_token(resources.settings, auth_session))


def create_client(app, user=None):
    options = {
        "transport": httpx.ASGITransport(app),
        "base_url": str(app.state.settings.public_url),
    }
    return UserClient(user, **options) if user else httpx.AsyncClient(**options)


async def get_json(client, path, **query):
    return (await client.get(path, params=query)).raise_for_status().json()


async def post_json(client, path, body=None):
    return (await client.post(path, json=body)).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


async def wait_until(get_value):
    """Poll a function or coroutine function, and return its first truthy value."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if value := (await value if inspect.isawaitable(value) else value):
                return value
            await asyncio.sleep(0.05)
