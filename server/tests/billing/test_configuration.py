import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import ValidationError

from earmark.billing.configuration import BillingSettings, create_stores
from tests.billing.api_calls import submit_receipt
from tests.billing.app_store_signer import AppStoreSigner


async def test_purchases_are_refused_when_no_store_is_configured(client, replace_services):
    replace_services(stores=create_stores(BillingSettings()))

    response = await submit_receipt(client, f"fake:pro:{client.user_id}")

    assert response.json()["code"] == "purchase_invalid"


def test_app_store_root_is_read_from_the_configured_path(monkeypatch, tmp_path):
    root_certificate = AppStoreSigner(account_id=None).root_certificate
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(root_certificate.public_bytes(Encoding.DER))
    monkeypatch.setenv("APP_STORE__ROOT_CERTIFICATE_PATH", str(certificate_path))

    stores = create_stores(BillingSettings())

    assert stores["app_store"].root_certificate == root_certificate


def test_partial_google_play_settings_name_the_missing_value(monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY__PUSH_AUDIENCE", "earmark")

    with pytest.raises(ValidationError, match="service_account_path"):
        BillingSettings()
