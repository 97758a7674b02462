import asyncio
from collections.abc import AsyncIterator
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends, Request

from earmark.auth.dependencies import DetachedUser

locks_by_user_and_route: WeakValueDictionary[tuple[UUID, str], asyncio.Lock] = WeakValueDictionary()


async def hold_user_route_lock(user: DetachedUser, request: Request) -> AsyncIterator[None]:
    key = (user.id, request.scope["route"].name)
    async with locks_by_user_and_route.setdefault(key, asyncio.Lock()):
        yield


# For routes that start a subprocess: one user's burst cannot take every slot of an API process.
ONE_REQUEST_PER_USER = Depends(hold_user_route_lock, scope="function")
