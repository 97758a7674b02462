"""Builds the stores that the environment configures."""

from pathlib import Path

import jwt
from cryptography import x509
from pydantic import BaseModel
from pydantic_settings import BaseSettings, SettingsConfigDict

from earmark.billing.app_store import AppStore
from earmark.billing.google_play import GooglePlay
from earmark.billing.google_play_api import GooglePlayApi, ServiceAccount
from earmark.billing.google_play_push import PushAuthenticator
from earmark.billing.stores import StoreName, Stores


class AppStoreSettings(BaseModel):
    root_certificate_path: Path
    environments: frozenset[str] = frozenset({"Production"})

    def create_store(self) -> AppStore:
        root_certificate = x509.load_der_x509_certificate(self.root_certificate_path.read_bytes())
        return AppStore(root_certificate, self.environments)


class GooglePlaySettings(BaseModel):
    service_account_path: Path
    push_audience: str
    push_sender_email: str
    api_url: str = "https://androidpublisher.googleapis.com"
    push_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    def create_store(self) -> GooglePlay:
        service_account = ServiceAccount.model_validate_json(self.service_account_path.read_bytes())
        key_client = jwt.PyJWKClient(self.push_keys_url)
        return GooglePlay(
            GooglePlayApi(service_account, self.api_url),
            PushAuthenticator(key_client, self.push_audience, self.push_sender_email),
        )


class BillingSettings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", env_ignore_empty=True)

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None


def create_stores(settings: BillingSettings) -> Stores:
    settings_by_name: dict[StoreName, AppStoreSettings | GooglePlaySettings | None] = {
        StoreName.APP_STORE: settings.app_store,
        StoreName.GOOGLE_PLAY: settings.google_play,
    }
    return {
        name: store_settings.create_store()
        for name, store_settings in settings_by_name.items()
        if store_settings is not None
    }
