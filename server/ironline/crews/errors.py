from ironline.errors import ApiError


class InvalidInviteCodeError(ApiError):
    status_code = 404
    code = "invalid_invite_code"


class CrewFullError(ApiError):
    status_code = 409
    code = "crew_full"


class TooManyCrewsError(ApiError):
    status_code = 409
    code = "too_many_crews"


class OwnerOnlyError(ApiError):
    status_code = 403
    code = "owner_only"
