from datetime import datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from earmark.auth.models import AuthSession
from earmark.auth.service import delete_expired_auth_sessions
from earmark.auth.tokens import load_signing_key
from earmark.clock import get_current_time
from tests.support.clients import post_json
from tests.support.environment import execute_statement, fetch_values


@pytest.fixture
def get_account_status(anonymous_client):
    async def get_status_code(token):
        response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})
        return response.status_code

    return get_status_code


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_refresh_extends_session_to_ninety_days(client, resources):
    await execute_statement(resources, update(AuthSession).values(expires_at=get_current_time()))

    refreshed = await post_json(client, "/auth/refresh")

    assert (datetime.fromisoformat(refreshed["expiresAt"]) - get_current_time()).days == 89


async def test_previous_token_stays_valid_after_refresh(client, get_account_status):
    await post_json(client, "/auth/refresh")

    assert await get_account_status(client.token) == 200


async def test_sign_out_invalidates_refreshed_token_too(client, get_account_status):
    refreshed = await post_json(client, "/auth/refresh")

    await client.post("/auth/sign-out")

    assert await get_account_status(refreshed["token"]) == 401


async def test_expired_token_is_refused(client, settings, get_account_status):
    claims = read_claims(client.token) | {"exp": get_current_time() - timedelta(seconds=1)}

    assert await get_account_status(jwt.encode(claims, load_signing_key(settings))) == 401


async def test_token_signed_with_another_key_is_refused(client, get_account_status):
    key = jwt.Key.load("x" * 32, "HS256")

    assert await get_account_status(jwt.encode(read_claims(client.token), key)) == 401


async def test_unsigned_token_is_refused(client, get_account_status):
    assert await get_account_status(jwt.encode(read_claims(client.token), None, "none")) == 401


async def test_only_expired_sessions_are_deleted(client, sign_in, resources):
    await execute_statement(resources, update(AuthSession).values(expires_at=get_current_time()))
    active_client = await sign_in()

    await delete_expired_auth_sessions(resources)

    assert await fetch_values(resources, select(AuthSession.user_id)) == [active_client.user_id]
