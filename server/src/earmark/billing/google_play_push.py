"""Real-time developer notifications, which Cloud Pub/Sub pushes with an OpenID token."""

import asyncio
from dataclasses import dataclass

import jwt
from pydantic import Base64Bytes, ValidationError

from earmark.errors import ApiError, ErrorCode
from earmark.schemas import ApiModel

TOKEN_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
CLOCK_SKEW_SECONDS = 30


class PushMessage(ApiModel):
    data: Base64Bytes


class PushBody(ApiModel):
    message: PushMessage


class PurchaseReference(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


@dataclass(frozen=True)
class PushAuthenticator:
    key_client: jwt.PyJWKClient
    audience: str
    sender_email: str

    async def verify_sender(self, authorization: str) -> None:
        token = authorization.removeprefix("Bearer ")
        try:
            key = await asyncio.to_thread(self.key_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                audience=self.audience,
                issuer=TOKEN_ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, "Google's keys are unreachable") from error
        except jwt.PyJWTError as error:
            raise ApiError(ErrorCode.UNAUTHORIZED, "push token is invalid") from error
        if claims.get("email") != self.sender_email or not claims.get("email_verified"):
            raise ApiError(ErrorCode.UNAUTHORIZED, "push token is another service account's")


def parse_purchase_token(body: bytes) -> str | None:
    """Return None for a notification without a purchase, such as Play Console's test."""
    try:
        data = PushBody.model_validate_json(body).message.data
        notification = DeveloperNotification.model_validate_json(data)
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "body is not a Pub/Sub push message") from error
    purchase = notification.subscription_notification or notification.voided_purchase_notification
    return purchase.purchase_token if purchase else None
