from fastapi import APIRouter, Request, status

from earmark.auth import service
from earmark.auth.dependencies import CurrentAuthSession
from earmark.auth.schemas import CodeRequest, CodeVerification, SessionToken, SignInResult
from earmark.dependencies import AppResources, AppServices, AppSettings, DatabaseSession
from earmark.errors import ErrorCode, document_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(
        ErrorCode.EMAIL_REJECTED, ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE
    ),
)
async def request_code(
    body: CodeRequest,
    request: Request,
    resources: AppResources,
    settings: AppSettings,
    services: AppServices,
) -> None:
    """Email a sign-in code. The response is the same whether or not an account exists."""
    client_host = request.client.host if request.client else ""
    await service.send_code(resources, settings, services.mailer, body.email, client_host)


@router.post(
    "/verify",
    responses=document_errors(
        ErrorCode.CODE_INCORRECT, ErrorCode.CODE_EXPIRED, ErrorCode.AGE_RESTRICTED
    ),
)
async def verify_code(
    body: CodeVerification, session: DatabaseSession, resources: AppResources, settings: AppSettings
) -> SignInResult:
    """Exchange a code for a token, and create the account on its first sign-in."""
    return await service.sign_in(session, resources, settings, body)


@router.post("/refresh")
async def refresh_token(
    auth_session: CurrentAuthSession, session: DatabaseSession, settings: AppSettings
) -> SessionToken:
    """Issue a token for another 90 days. The previous token stays valid until its own expiry."""
    return await service.extend_auth_session(session, settings, auth_session)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    """Invalidate every token of this device."""
    await service.delete_auth_session(session, auth_session)
