from ironline.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    headers = {"WWW-Authenticate": "Bearer"}  # noqa: RUF012


class InvalidTokenError(UnauthorizedError):
    code = "invalid_token"


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"


class InvalidCredentialsError(ApiError):
    """Not a 401, which would make the app sign out."""

    code = "invalid_credentials"


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
