"""The WebSocket /songs/status: a StatusSubscription in, then a SongSummary for each change."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import ColumnElement, select

from earmark.auth.tokens import authenticate_token
from earmark.clock import get_current_time
from earmark.errors import ApiError
from earmark.resources import INFRASTRUCTURE_ERRORS, Resources
from earmark.settings import ApiSettings
from earmark.songs.events import build_status_channel
from earmark.songs.models import Song
from earmark.songs.schemas import SongSummary, StatusSubscription

UNAUTHORIZED_CLOSE_CODE = 4401
SUBSCRIPTION_TIMEOUT_SECONDS = 15
MESSAGE_WAIT_SECONDS = 60
SNAPSHOT_PERIOD = timedelta(minutes=10)


async def serve_connection(
    websocket: WebSocket, resources: Resources, settings: ApiSettings
) -> None:
    # A client cannot tell a refused handshake from a network failure, so accept it first.
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(forward_changes(websocket, resources, settings, token))
            while True:
                await receive_message(websocket)
    except* WebSocketDisconnect:
        pass
    except* ValidationError:
        await close_connection(websocket, status.WS_1008_POLICY_VIOLATION)
    except* ApiError:
        await close_connection(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* INFRASTRUCTURE_ERRORS:
        await close_connection(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def close_connection(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)


async def receive_message(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, treat a binary frame as an empty message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(receive_message(websocket), SUBSCRIPTION_TIMEOUT_SECONDS)
    return StatusSubscription.model_validate_json(message).token


async def forward_changes(
    websocket: WebSocket, resources: Resources, settings: ApiSettings, token: str
) -> None:
    async def authenticate_user() -> UUID:
        async with resources.create_session() as session:
            return (await authenticate_token(session, settings, token)).user_id

    async def send_songs(condition: ColumnElement[bool]) -> None:
        # The token is checked each time, so a device that has signed out receives nothing more.
        statement = select(Song).where(Song.owner_id == await authenticate_user(), condition)
        async with resources.create_session() as session:
            songs = (await session.scalars(statement)).all()
        for song in songs:
            await websocket.send_text(SongSummary.model_validate(song).model_dump_json())

    async with resources.redis.pubsub() as subscription:
        await subscription.subscribe(build_status_channel(resources, await authenticate_user()))
        while True:
            # listen() would fail with the command timeout whenever no status changes.
            message = await subscription.get_message(timeout=MESSAGE_WAIT_SECONDS)
            if message is None:
                continue
            if message["type"] == "subscribe":
                # Covers changes from before the subscription, also after Redis has reconnected.
                await send_songs(Song.created_at > get_current_time() - SNAPSHOT_PERIOD)
            else:
                await send_songs(Song.id == UUID(message["data"].decode()))
