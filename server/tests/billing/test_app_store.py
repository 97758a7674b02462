from datetime import datetime
from uuid import uuid4

import pytest

from earmark.billing.app_store import AppStore
from tests.billing.api_calls import get_account, submit_receipt
from tests.billing.app_store_signer import UNRELATED_OID, AppStoreSigner, get_timestamp_ms

PRO_PRODUCT_ID = "com.earmark.app.pro.monthly"
PREVIOUS_PERIOD = {
    "purchaseDate": get_timestamp_ms(days=-31),
    "expiresDate": get_timestamp_ms(days=-1),
}


@pytest.fixture
def create_trusted_signer(client, replace_services):
    def create_signer(**options):
        signer = AppStoreSigner(client.user_id, **options)
        replace_services(stores={"app_store": AppStore(signer.root_certificate, {"Production"})})
        return signer

    return create_signer


@pytest.fixture
def trusted_signer(create_trusted_signer):
    return create_trusted_signer()


@pytest.fixture
def post_notification(anonymous_client):
    return lambda body: anonymous_client.post("/billing/notifications/app_store", json=body)


async def test_signed_transaction_grants_its_tier(client, trusted_signer):
    await submit_receipt(client, trusted_signer.sign_transaction(productId=PRO_PRODUCT_ID))

    assert (await get_account(client))["tier"] == "pro"


async def test_repeated_receipt_gives_the_same_account(client, trusted_signer):
    receipt = trusted_signer.sign_transaction()
    first_response = await submit_receipt(client, receipt)

    second_response = await submit_receipt(client, receipt)

    assert second_response.raise_for_status().json() == first_response.json()


@pytest.mark.parametrize(
    ("claims", "expected_code"),
    [
        ({"bundleId": "com.example.other"}, "purchase_invalid"),
        ({"environment": "Sandbox"}, "purchase_invalid"),
        ({"productId": "com.earmark.app.unknown"}, "purchase_invalid"),
        ({"signedDate": get_timestamp_ms(days=400)}, "purchase_invalid"),
        ({"expiresDate": get_timestamp_ms(days=-1)}, "purchase_expired"),
        ({"revocationDate": get_timestamp_ms()}, "purchase_expired"),
        ({"appAccountToken": str(uuid4())}, "purchase_other_account"),
        ({"appAccountToken": None}, "purchase_other_account"),
    ],
)
async def test_unacceptable_transaction_is_refused(client, trusted_signer, claims, expected_code):
    response = await submit_receipt(client, trusted_signer.sign_transaction(**claims))

    assert response.json()["code"] == expected_code
    assert (await get_account(client))["tier"] == "free"


@pytest.mark.parametrize("forged_certificate_count", [0, 1, 2, 3])
async def test_forged_signature_is_refused(client, trusted_signer, forged_certificate_count):
    forger = AppStoreSigner(client.user_id)
    forger.x5c[forged_certificate_count:] = trusted_signer.x5c[forged_certificate_count:]

    response = await submit_receipt(client, forger.sign_transaction())

    assert response.json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("option", ["leaf_oid", "intermediate_oid"])
async def test_certificate_for_another_purpose_is_refused(client, create_trusted_signer, option):
    signer = create_trusted_signer(**{option: UNRELATED_OID})

    response = await submit_receipt(client, signer.sign_transaction())

    assert response.json()["code"] == "purchase_invalid"


async def test_receipt_of_the_fake_store_is_refused(client, trusted_signer):
    response = await submit_receipt(client, f"fake:pro:{client.user_id}")

    assert response.json()["code"] == "purchase_invalid"


async def test_renewal_extends_the_tier(client, trusted_signer, post_notification):
    await submit_receipt(client, trusted_signer.sign_transaction(**PREVIOUS_PERIOD))

    await post_notification(trusted_signer.sign_notification())

    expires_at = datetime.fromisoformat((await get_account(client))["tierExpiresAt"])
    assert round(expires_at.timestamp() * 1000) == get_timestamp_ms(days=30)


async def test_grace_period_keeps_the_tier(client, trusted_signer, post_notification):
    renewal = {"gracePeriodExpiresDate": get_timestamp_ms(days=15)}

    await post_notification(trusted_signer.sign_notification(renewal, **PREVIOUS_PERIOD))

    assert (await get_account(client))["tier"] == "plus"


@pytest.mark.parametrize("ending_claim", ["expiresDate", "revocationDate"])
async def test_expiry_or_refund_ends_the_tier(
    client, trusted_signer, post_notification, ending_claim
):
    await submit_receipt(client, trusted_signer.sign_transaction())

    await post_notification(trusted_signer.sign_notification(**{ending_claim: get_timestamp_ms()}))

    assert (await get_account(client))["tier"] == "free"


async def test_old_receipt_does_not_undo_a_refund(client, trusted_signer, post_notification):
    await post_notification(trusted_signer.sign_notification(revocationDate=get_timestamp_ms()))

    response = await submit_receipt(client, trusted_signer.sign_transaction())

    assert response.json()["code"] == "purchase_expired"


async def test_late_notification_of_an_earlier_period_keeps_the_tier(
    client, trusted_signer, post_notification
):
    await submit_receipt(client, trusted_signer.sign_transaction(productId=PRO_PRODUCT_ID))

    await post_notification(trusted_signer.sign_notification(**PREVIOUS_PERIOD))

    assert (await get_account(client))["tier"] == "pro"


async def test_cancellation_is_recorded_after_a_newer_receipt(
    client, trusted_signer, post_notification
):
    await submit_receipt(
        client, trusted_signer.sign_transaction(signedDate=get_timestamp_ms(hours=1))
    )

    await post_notification(trusted_signer.sign_notification({"autoRenewStatus": 0}))

    account = await get_account(client)
    assert (account["tier"], account["isTierRenewing"]) == ("plus", False)


async def test_forged_notification_is_refused(client, trusted_signer, post_notification):
    response = await post_notification(AppStoreSigner(client.user_id).sign_notification())

    assert response.json()["code"] == "purchase_invalid"


async def test_notification_without_a_transaction_is_acknowledged(
    trusted_signer, post_notification
):
    signed_payload = trusted_signer.sign_document({"notificationType": "TEST"})

    response = await post_notification({"signedPayload": signed_payload})

    assert response.status_code == 204


async def test_notification_for_a_deleted_account_is_acknowledged(
    client, trusted_signer, post_notification
):
    await client.delete("/me")

    response = await post_notification(trusted_signer.sign_notification())

    assert response.status_code == 204
