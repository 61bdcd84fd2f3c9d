from ironline.auth.schemas import EnteredPassword, NewPassword
from ironline.oauth.schemas import OauthProof
from ironline.schemas import ApiModel


class Account(ApiModel):
    email: str
    has_password: bool
    linked_providers: list[str]


class PasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class Reauthentication(ApiModel):
    """The account's password, or a fresh sign-in with one of its linked identities."""

    password: EnteredPassword | None = None
    oauth: OauthProof | None = None
