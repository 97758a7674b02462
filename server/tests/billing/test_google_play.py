import json
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from threading import Thread
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from earmark.billing.configuration import GooglePlaySettings
from tests.billing.api_calls import get_account, submit_receipt
from tests.billing.google_server import (
    PUSH_AUDIENCE,
    PUSH_SENDER_EMAIL,
    SERVICE_ACCOUNT_KEY,
    GoogleServer,
    sign_push_token,
)

START_TIME = datetime.now(UTC)
SUBSCRIPTION_NOTIFICATION = {"subscriptionNotification": {"purchaseToken": "token"}}


def write_service_account(path, token_uri):
    private_key = SERVICE_ACCOUNT_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    )
    fields = {
        "client_email": "api@example.com",
        "private_key": private_key.decode(),
        "token_uri": token_uri,
    }
    path.write_text(json.dumps(fields))
    return path


@pytest.fixture
def google_server(tmp_path, replace_services):
    with GoogleServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        settings = GooglePlaySettings(
            service_account_path=write_service_account(
                tmp_path / "key.json", f"{server.url}/token"
            ),
            push_audience=PUSH_AUDIENCE,
            push_sender_email=PUSH_SENDER_EMAIL,
            api_url=server.url,
            push_keys_url=f"{server.url}/keys",
        )
        replace_services(stores={"google_play": settings.create_store()})
        yield server
        server.shutdown()


def build_subscription(account_id, tier="plus", state="ACTIVE", **fields):
    line_item = {
        "productId": f"com.earmark.app.{tier}.monthly",
        "expiryTime": (START_TIME + timedelta(days=30)).isoformat(),
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    return {
        "startTime": START_TIME.isoformat(),
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [line_item],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
    } | fields


async def push_notification(
    anonymous_client, notification=SUBSCRIPTION_NOTIFICATION, **token_options
):
    return await anonymous_client.post(
        "/billing/notifications/google_play",
        json={"message": {"data": b64encode(json.dumps(notification).encode()).decode()}},
        headers={"Authorization": f"Bearer {sign_push_token(**token_options)}"},
    )


async def test_active_purchase_grants_its_tier(client, google_server):
    google_server.subscriptions["token"] = build_subscription(client.user_id, "pro")

    await submit_receipt(client, "token", "google_play")

    assert (await get_account(client))["tier"] == "pro"


@pytest.mark.parametrize("receipt", ["unknown", "../tokens/token", "token#fragment"])
async def test_token_that_google_did_not_issue_is_refused(client, google_server, receipt):
    google_server.subscriptions["token"] = build_subscription(client.user_id)

    response = await submit_receipt(client, receipt, "google_play")

    assert response.json()["code"] == "purchase_invalid"


async def test_purchase_of_another_account_is_refused(client, google_server):
    google_server.subscriptions["token"] = build_subscription(uuid4())

    response = await submit_receipt(client, "token", "google_play")

    assert response.json()["code"] == "purchase_other_account"


async def test_unpaid_purchase_is_refused(client, google_server):
    google_server.subscriptions["token"] = build_subscription(
        client.user_id, state="PENDING", startTime=None
    )

    response = await submit_receipt(client, "token", "google_play")

    assert response.json()["code"] == "purchase_invalid"


async def test_google_outage_is_reported_as_store_unavailable(client, google_server):
    google_server.is_available = False

    response = await submit_receipt(client, "token", "google_play")

    assert response.json()["code"] == "store_unavailable"


async def test_access_token_is_reused(client, google_server):
    await submit_receipt(client, "token", "google_play")
    await submit_receipt(client, "token", "google_play")

    assert google_server.token_request_count == 1


@pytest.mark.parametrize("receipts", [("old", "new"), ("new", "old")])
async def test_replaced_subscription_grants_nothing(client, google_server, receipts):
    google_server.subscriptions = {
        "old": build_subscription(client.user_id, "pro"),
        "new": build_subscription(client.user_id, "plus", linkedPurchaseToken="old"),
    }

    for receipt in receipts:
        await submit_receipt(client, receipt, "google_play")

    assert (await get_account(client))["tier"] == "plus"


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("ACTIVE", "plus"),
        ("IN_GRACE_PERIOD", "plus"),
        ("CANCELED", "plus"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
async def test_notification_applies_the_state_that_google_reports(
    client, anonymous_client, google_server, state, expected_tier
):
    google_server.subscriptions["token"] = build_subscription(client.user_id)
    await submit_receipt(client, "token", "google_play")
    google_server.subscriptions["token"] = build_subscription(client.user_id, state=state)

    response = await push_notification(anonymous_client)

    assert response.status_code == 204
    assert (await get_account(client))["tier"] == expected_tier


async def test_voided_purchase_notification_ends_the_tier(client, anonymous_client, google_server):
    google_server.subscriptions["token"] = build_subscription(client.user_id)
    await submit_receipt(client, "token", "google_play")
    google_server.subscriptions["token"] = build_subscription(client.user_id, state="EXPIRED")

    await push_notification(
        anonymous_client, {"voidedPurchaseNotification": {"purchaseToken": "token"}}
    )

    assert (await get_account(client))["tier"] == "free"


@pytest.mark.parametrize(
    "token_options",
    [
        {"key": SERVICE_ACCOUNT_KEY},
        {"aud": "other"},
        {"iss": "other"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
)
async def test_notification_from_another_sender_is_refused(
    anonymous_client, google_server, token_options
):
    response = await push_notification(anonymous_client, **token_options)

    assert response.status_code == 401


async def test_notification_during_an_outage_is_not_acknowledged(anonymous_client, google_server):
    google_server.is_available = False

    response = await push_notification(anonymous_client)

    assert response.status_code == 503


async def test_notification_of_an_unknown_purchase_is_acknowledged(anonymous_client, google_server):
    response = await push_notification(anonymous_client)

    assert response.status_code == 204
