from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from earmark.auth.router import router as auth_router
from earmark.billing.router import router as billing_router
from earmark.catalog.router import router as catalog_router
from earmark.errors import ErrorResponse
from earmark.generation.router import router as generation_router
from earmark.health.router import router as health_router
from earmark.imports.router import router as imports_router
from earmark.media.router import router as media_router
from earmark.moderation.router import router as moderation_router
from earmark.notes.router import router as notes_router
from earmark.playlists.router import router as playlists_router
from earmark.quiz.router import router as quiz_router
from earmark.shares.link_router import router as link_router
from earmark.shares.router import router as shares_router
from earmark.songs.router import router as songs_router
from earmark.users.router import router as users_router

MAX_BODY_SIZE_BYTES = 1024 * 1024


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=build_operation_id,
    max_body_size=MAX_BODY_SIZE_BYTES,
    # A default response also stops FastAPI from documenting its own 422 body.
    responses={"default": {"model": ErrorResponse, "description": "Any other error"}},
)
for router in (
    health_router,
    catalog_router,
    auth_router,
    users_router,
    generation_router,
    songs_router,
    notes_router,
    imports_router,
    media_router,
    playlists_router,
    shares_router,
    link_router,
    moderation_router,
    quiz_router,
    billing_router,
):
    api_router.include_router(router)
