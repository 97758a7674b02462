from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from itsdangerous import BadData, SignatureExpired, URLSafeTimedSerializer

from earmark.errors import ApiError, ErrorCode
from earmark.settings import ApiSettings

STREAM_URL_LIFETIME = timedelta(minutes=15)
# Eight lossless files can take this long to download one after another.
STEM_URL_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class MediaGrant:
    song_id: UUID
    share_token: str | None = None


def create_serializer(settings: ApiSettings, file_name: str) -> URLSafeTimedSerializer:
    """The salt binds a signature to `file_name`, so a stream URL cannot fetch a stem."""
    return URLSafeTimedSerializer(
        settings.secret_key.get_secret_value(),
        salt=f"media:{file_name}",
        signer_kwargs={"digest_method": sha256},
    )


def sign_media_url(settings: ApiSettings, grant: MediaGrant, file_name: str) -> str:
    signature = create_serializer(settings, file_name).dumps([grant.song_id.hex, grant.share_token])
    return settings.build_public_url(f"/media/{signature}/{file_name}")


def verify_signature(settings: ApiSettings, signature: str, file_name: str) -> MediaGrant:
    lifetime = STREAM_URL_LIFETIME if file_name.endswith(".mp3") else STEM_URL_LIFETIME
    try:
        song_id, share_token = create_serializer(settings, file_name).loads(
            signature, max_age=int(lifetime.total_seconds())
        )
    except SignatureExpired as error:
        raise ApiError(ErrorCode.MEDIA_URL_EXPIRED, "signature has expired") from error
    except BadData as error:
        raise ApiError(ErrorCode.NOT_FOUND, "signature is invalid") from error
    return MediaGrant(UUID(song_id), share_token)
