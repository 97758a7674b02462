from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from earmark.auth.models import AuthSession
from earmark.auth.tokens import authenticate_token, build_unauthorized_error
from earmark.dependencies import AppSettings, DatabaseSession
from earmark.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> AuthSession:
    if credentials is None:
        raise build_unauthorized_error("Authorization header must carry a bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_detached_user(user: CurrentUser, session: DatabaseSession) -> User:
    await session.close()
    return user


# For slow routes that need no database: the connection is back in the pool while they run.
DetachedUser = Annotated[User, Depends(get_detached_user)]
