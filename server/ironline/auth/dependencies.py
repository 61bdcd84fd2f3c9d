from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ironline.auth.errors import InvalidTokenError
from ironline.auth.sessions import Caller, authenticate_token
from ironline.dependencies import DatabaseDep, SettingsDep

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_caller(
    credentials: BearerCredentials, database: DatabaseDep, settings: SettingsDep
) -> Caller:
    if credentials is None:
        raise InvalidTokenError("Authorization header must hold a bearer token")
    return authenticate_token(database, settings, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_current_caller)]


async def get_current_user_id(caller: CurrentCaller) -> str:
    return caller.user_id


CurrentUserId = Annotated[str, Depends(get_current_user_id)]
