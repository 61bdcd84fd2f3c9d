from ironline.errors import ApiError


class ProfileRequiredError(ApiError):
    status_code = 409
    code = "profile_required"


class AdultsOnlyError(ApiError):
    status_code = 403
    code = "adults_only"


class DiscoveryRequiredError(ApiError):
    status_code = 403
    code = "discovery_required"


class GymLocationRequiredError(ApiError):
    status_code = 409
    code = "gym_location_required"


class RequestDeclinedError(ApiError):
    status_code = 409
    code = "request_declined"
