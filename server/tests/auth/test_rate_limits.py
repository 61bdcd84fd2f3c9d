from datetime import timedelta

import pytest
import time_machine

from ironline.clock import get_utc_now
from ironline.rate_limits import MemoryRateLimiter
from tests.client import PASSWORD


@pytest.fixture
def rate_limiter():
    return MemoryRateLimiter()


def log_in(client, email):
    return client.post("/auth/login", json={"email": email, "password": "wrong password"})


def test_eleventh_sign_in_for_an_email_is_refused_with_the_time_to_wait(anonymous_client):
    with time_machine.travel(get_utc_now(), tick=False):
        responses = [log_in(anonymous_client, "alex@example.com") for _ in range(11)]

    assert [response.status_code for response in responses] == [400] * 10 + [429]
    assert responses[-1].json()["params"] == {"retryAfterSeconds": 900}
    assert responses[-1].headers["Retry-After"] == "900"


def test_sign_in_is_allowed_again_after_the_window(anonymous_client):
    for _ in range(10):
        log_in(anonymous_client, "alex@example.com")

    with time_machine.travel(get_utc_now() + timedelta(minutes=16)):
        assert log_in(anonymous_client, "alex@example.com").status_code == 400


def test_sign_in_is_limited_per_address_across_emails(anonymous_client):
    with time_machine.travel(get_utc_now(), tick=False):
        responses = [log_in(anonymous_client, f"user{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [400] * 30 + [429]


def test_signup_is_limited_per_address(anonymous_client):
    bodies = [{"email": f"user{index}@example.com", "password": PASSWORD} for index in range(21)]

    responses = [anonymous_client.post("/auth/signup", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [201] * 20 + [429]


def test_reset_codes_are_limited_per_email(anonymous_client):
    body = {"email": "alex@example.com"}

    responses = [anonymous_client.post("/auth/password-reset", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_guessing_the_current_password_is_limited(client):
    body = {"currentPassword": "wrong password", "newPassword": "a new password"}

    responses = [client.put("/account/password", json=body) for _ in range(11)]

    assert [response.status_code for response in responses] == [400] * 10 + [429]
