from ironline.errors import ApiError


class InvalidOAuthCodeError(ApiError):
    code = "invalid_oauth_code"


class EmailNotVerifiedError(ApiError):
    code = "email_not_verified"


class IdentityTakenError(ApiError):
    status_code = 409
    code = "identity_taken"


class ProviderAlreadyLinkedError(ApiError):
    status_code = 409
    code = "provider_already_linked"


class LastSignInMethodError(ApiError):
    status_code = 409
    code = "last_sign_in_method"
