"""A client for purchases.subscriptionsv2.get of the Google Play Developer API."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from earmark.billing.stores import APPLICATION_ID, InvalidPurchaseError
from earmark.clock import get_current_time
from earmark.errors import ApiError, ErrorCode

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=10)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)
UNKNOWN_PURCHASE_STATUS_CODES = {400, 404, 410}


class ServiceAccount(BaseModel):
    """The fields that are used from a Google service account's JSON key file."""

    client_email: str
    private_key: SecretStr
    token_uri: str


@dataclass
class GooglePlayApi:
    service_account: ServiceAccount
    base_url: str
    access_token: str = field(default="", repr=False)
    access_token_expires_at: datetime = field(default_factory=get_current_time)

    async def fetch_subscription(self, purchase_token: str) -> Any:
        url = (
            f"{self.base_url}/androidpublisher/v3/applications/{APPLICATION_ID}"
            f"/purchases/subscriptionsv2/tokens/{purchase_token}"
        )
        try:
            async with httpx.AsyncClient() as client:
                if self.access_token_expires_at - TOKEN_RENEWAL_MARGIN <= get_current_time():
                    await self.renew_access_token(client)
                headers = {"Authorization": f"Bearer {self.access_token}"}
                response = await client.get(url, headers=headers)
            if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
                raise InvalidPurchaseError("Google Play does not know purchase_token")
            return response.raise_for_status().json()
        except httpx.HTTPError as error:
            raise ApiError(
                ErrorCode.STORE_UNAVAILABLE, f"Google Play request failed: {type(error).__name__}"
            ) from error

    async def renew_access_token(self, client: httpx.AsyncClient) -> None:
        account = self.service_account
        now = get_current_time()
        claims = {
            "iss": account.client_email,
            "aud": account.token_uri,
            "scope": PUBLISHER_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, key, "RS256"),
        }
        grant = (await client.post(account.token_uri, data=form)).raise_for_status().json()
        self.access_token = grant["access_token"]
        self.access_token_expires_at = now + timedelta(seconds=grant["expires_in"])
