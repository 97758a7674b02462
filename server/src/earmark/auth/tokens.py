from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.auth.models import AuthSession
from earmark.errors import ApiError, ErrorCode
from earmark.settings import ApiSettings

TOKEN_ALGORITHM = "HS256"


def build_unauthorized_error(message: str) -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, message, headers={"WWW-Authenticate": "Bearer"})


def load_signing_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: ApiSettings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings))


async def authenticate_token(
    session: AsyncSession, settings: ApiSettings, token: str
) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("token is invalid or has expired") from error
    auth_session = await session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None:
        raise build_unauthorized_error("token has been revoked")
    return auth_session
