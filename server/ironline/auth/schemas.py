from typing import Annotated

from pydantic import AfterValidator, EmailStr

from ironline.limits import Limit
from ironline.schemas import ApiModel

PASSWORD_LIMIT = Limit("password", 8, 128)

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, PASSWORD_LIMIT]
EnteredPassword = Annotated[str, Limit("enteredPassword", 1, PASSWORD_LIMIT.max)]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: EnteredPassword


class AuthSession(ApiModel):
    token: str
    user_id: str
    email: str
