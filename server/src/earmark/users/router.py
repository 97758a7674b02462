from fastapi import APIRouter, status

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, DatabaseSession
from earmark.users import service
from earmark.users.schemas import Account, AccountUpdate

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await service.describe_account(session, user)


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, session: DatabaseSession
) -> Account:
    await service.update_account(session, user, body)
    return await service.describe_account(session, user)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    """Remove every row and file of the account, and stop its running jobs."""
    await service.delete_account(session, resources.media_storage, user)
