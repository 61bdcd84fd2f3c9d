from typing import Annotated

from ironline.auth.schemas import Email, NewPassword
from ironline.emails.templates import FALLBACK_LANGUAGE
from ironline.limits import Limit
from ironline.profiles.schemas import Language
from ironline.schemas import ApiModel

CODE_LENGTH = 6


class PasswordResetRequest(ApiModel):
    email: Email
    language: Language = FALLBACK_LANGUAGE
    """The language of the email when the account has no profile."""


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, Limit("resetCode", CODE_LENGTH, CODE_LENGTH)]
    new_password: NewPassword
