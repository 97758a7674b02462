from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.auth.codes import SignInCodeStore, compute_keyed_hash, generate_code
from earmark.auth.mail import Mailer
from earmark.auth.models import AuthSession
from earmark.auth.schemas import CodeVerification, SessionToken, SignInResult
from earmark.auth.tokens import encode_token
from earmark.clock import get_current_time
from earmark.errors import ApiError, ErrorCode
from earmark.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from earmark.resources import Resources
from earmark.settings import ApiSettings
from earmark.users.models import User
from earmark.users.service import describe_account

MIN_AGE_YEARS = 13
DAILY_LIMIT_MULTIPLIER = 3
TOKEN_LIFETIME = timedelta(days=90)


def build_code_limits(settings: ApiSettings, email: str, client_host: str) -> dict[RateLimit, str]:
    """Map each limit to the hash of the address that it counts."""
    client_hash = compute_keyed_hash(settings, client_host)
    email_hash = compute_keyed_hash(settings, email)
    daily_count = DAILY_LIMIT_MULTIPLIER * settings.hourly_codes_per_address
    return {
        RateLimit("hourly-codes-per-client", settings.hourly_codes_per_client): client_hash,
        RateLimit("hourly-codes-per-address", settings.hourly_codes_per_address): email_hash,
        RateLimit("daily-codes-per-address", daily_count, timedelta(days=1)): email_hash,
    }


async def send_code(
    resources: Resources, settings: ApiSettings, mailer: Mailer, email: str, client_host: str
) -> None:
    subjects_by_limit = build_code_limits(settings, email, client_host)
    for limit, subject in subjects_by_limit.items():
        await enforce_rate_limit(resources, limit, subject)

    code = generate_code()
    try:
        await mailer.send_sign_in_code(email, code)
    except ApiError as error:
        # Retrying during a mail outage must not lock the user out after it.
        if error.code is ErrorCode.MAIL_UNAVAILABLE:
            for limit, subject in subjects_by_limit.items():
                await refund_rate_limit(resources, limit, subject)
        raise
    await SignInCodeStore(resources, settings).save_code(email, code)


def require_minimum_age(verification: CodeVerification) -> None:
    current_year = get_current_time().astimezone(ZoneInfo(verification.timezone)).year
    age_years = current_year - verification.birth_year - (0 if verification.has_had_birthday else 1)
    if age_years < MIN_AGE_YEARS:
        raise ApiError(ErrorCode.AGE_RESTRICTED, f"age must be at least {MIN_AGE_YEARS}")


async def sign_in(
    session: AsyncSession,
    resources: Resources,
    settings: ApiSettings,
    verification: CodeVerification,
) -> SignInResult:
    require_minimum_age(verification)
    await SignInCodeStore(resources, settings).consume_code(verification.email, verification.code)

    await session.execute(
        insert(User)
        .values(
            email=verification.email,
            birth_year=verification.birth_year,
            timezone=verification.timezone,
        )
        .on_conflict_do_update(
            index_elements=[User.email], set_={"timezone": verification.timezone}
        )
    )
    user = (await session.scalars(select(User).where(User.email == verification.email))).one()
    auth_session = await create_auth_session(session, user)
    return SignInResult(
        token=encode_token(settings, auth_session),
        expires_at=auth_session.expires_at,
        account=await describe_account(session, user),
    )


async def create_auth_session(session: AsyncSession, user: User) -> AuthSession:
    auth_session = AuthSession(user=user, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_session)
    await session.commit()
    return auth_session


async def extend_auth_session(
    session: AsyncSession, settings: ApiSettings, auth_session: AuthSession
) -> SessionToken:
    await session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id)
        .values(expires_at=get_current_time() + TOKEN_LIFETIME)
    )
    await session.commit()
    return SessionToken(
        token=encode_token(settings, auth_session), expires_at=auth_session.expires_at
    )


async def delete_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    await session.commit()


async def delete_expired_auth_sessions(resources: Resources) -> None:
    async with resources.create_session.begin() as session:
        await session.execute(
            delete(AuthSession).where(AuthSession.expires_at < get_current_time())
        )
