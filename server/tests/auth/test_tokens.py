from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import delete

from ironline.auth.models import User
from ironline.clock import get_utc_now


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def travel_days(day_count):
    return time_machine.travel(get_utc_now() + timedelta(days=day_count))


def test_logout_revokes_the_token(client):
    client.post("/auth/logout")

    response = client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_logout_leaves_other_devices_signed_in(client, second_device):
    client.post("/auth/logout")

    assert second_device.get("/account").status_code == 200


def test_token_expires_after_90_days(client):
    with travel_days(90):
        assert client.get("/account").json()["code"] == "invalid_token"


def test_refreshed_token_outlives_the_first(client):
    with travel_days(80):
        token = client.post("/auth/refresh").json()["token"]

    with travel_days(160):
        assert get_account(client, token).status_code == 200


def test_previous_token_stays_valid_in_case_the_refresh_response_is_lost(client):
    client.post("/auth/refresh")

    assert client.get("/account").status_code == 200


def test_logout_revokes_every_token_of_the_session(client):
    with travel_days(1):
        refreshed_token = client.post("/auth/refresh").json()["token"]

    client.post("/auth/logout")

    assert get_account(client, refreshed_token).status_code == 401


@pytest.mark.parametrize("token", ["", "abc", "a.b.c"])
def test_malformed_token_returns_401(anonymous_client, token):
    assert get_account(anonymous_client, token).status_code == 401


def test_token_signed_with_another_key_returns_401(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("k" * 32, "HS256"), "HS256")

    assert get_account(client, token).status_code == 401


def test_account_that_a_restore_lost_is_not_reported_as_deleted(client, database):
    with database.write() as session:
        session.execute(delete(User))

    assert client.get("/account").json()["code"] == "invalid_token"
