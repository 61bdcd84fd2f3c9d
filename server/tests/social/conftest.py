import pytest

from ironline.rate_limits import MemoryRateLimiter
from tests.builders import build_profile
from tests.social.helpers import (
    DEFAULT_WEIGHTS_KG,
    LISBON,
    set_discoverable,
    upload_muscle_scores,
)


@pytest.fixture
def rate_limiter():
    return MemoryRateLimiter()


@pytest.fixture
def create_lifter(create_client):
    """Return a factory of discoverable adults, by default with equal scores at one gym."""

    def create(
        name,
        *,
        gym=LISBON,
        weights_kg=DEFAULT_WEIGHTS_KG,
    ):
        client = create_client()
        client.save("profile", build_profile(client.user_id, displayName=name))
        position = {"latitude": gym[0], "longitude": gym[1]}
        client.put("/gym-location", json=position).raise_for_status()
        set_discoverable(client, True).raise_for_status()
        upload_muscle_scores(client, weights_kg)
        return client

    return create


@pytest.fixture
def ana(create_lifter):
    return create_lifter("Ana")


@pytest.fixture
def ben(create_lifter):
    return create_lifter("Ben")


@pytest.fixture
def cleo(create_lifter):
    return create_lifter("Cleo")
