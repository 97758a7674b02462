"""FastAPI dependencies that every router may use."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.resources import Resources
from earmark.services import ApiServices
from earmark.settings import ApiSettings

# These are coroutines because FastAPI sends a plain function to its thread pool.


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    return cast(ApiSettings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> ApiServices:
    return cast(ApiServices, connection.app.state.services)


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


AppSettings = Annotated[ApiSettings, Depends(get_settings)]
AppServices = Annotated[ApiServices, Depends(get_services)]
AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.create_session() as session:
        yield session


# The function scope returns the connection to the pool before a response body is streamed.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
