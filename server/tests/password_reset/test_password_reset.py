import re
from datetime import timedelta

import pytest
import time_machine

from ironline.clock import get_utc_now
from tests.client import PASSWORD
from tests.oauth_flow import link_identity, sign_in_with_provider

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(anonymous_client, client, mailer):
    def request():
        anonymous_client.post("/auth/password-reset", json={"email": client.email})
        return re.search(r"\d{6}", mailer.messages[-1].body).group()

    return request


@pytest.fixture
def confirm_code(anonymous_client, client):
    def confirm(code, email=client.email):
        body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
        return anonymous_client.post("/auth/password-reset/confirm", json=body)

    return confirm


def test_emailed_code_signs_the_user_in(client, request_code, confirm_code):
    assert confirm_code(request_code()).json()["userId"] == client.user_id


@pytest.mark.parametrize(("password", "status_code"), [(NEW_PASSWORD, 200), (PASSWORD, 400)])
def test_only_the_new_password_works_afterwards(
    client, request_code, confirm_code, password, status_code
):
    confirm_code(request_code())

    response = client.post("/auth/login", json={"email": client.email, "password": password})

    assert response.status_code == status_code


def test_reset_revokes_existing_tokens(client, request_code, confirm_code):
    confirm_code(request_code())

    assert client.get("/account").status_code == 401


def test_reset_ends_the_access_of_an_identity_with_another_email(
    anonymous_client, client, request_code, confirm_code
):
    link_identity(client, "other@example.com").raise_for_status()

    confirm_code(request_code())

    auth_session = sign_in_with_provider(anonymous_client, "other@example.com").json()
    assert auth_session["userId"] != client.user_id


def test_reset_revokes_the_refresh_token_of_an_unlinked_identity(
    client, local_provider, request_code, confirm_code
):
    link_identity(client, "other@example.com")

    confirm_code(request_code())

    assert local_provider.revoked_tokens == ["refresh:subject:other@example.com"]


def test_reset_keeps_an_identity_with_the_email_of_the_account(
    anonymous_client, client, request_code, confirm_code
):
    link_identity(client, client.email)

    confirm_code(request_code())

    assert sign_in_with_provider(anonymous_client, client.email).json()["userId"] == client.user_id


def test_code_works_once(request_code, confirm_code):
    code = request_code()
    confirm_code(code)

    assert confirm_code(code).json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(("minute_count", "status_code"), [(14, 200), (15, 400)])
def test_code_expires_after_15_minutes(request_code, confirm_code, minute_count, status_code):
    code = request_code()

    with time_machine.travel(get_utc_now() + timedelta(minutes=minute_count)):
        assert confirm_code(code).status_code == status_code


@pytest.mark.parametrize(("attempt_count", "status_code"), [(4, 200), (5, 400)])
def test_five_wrong_attempts_use_up_the_code(
    request_code, confirm_code, attempt_count, status_code
):
    code = request_code()
    for _ in range(attempt_count):
        confirm_code("wrong!")

    assert confirm_code(code).status_code == status_code


def test_new_code_replaces_a_used_up_one(request_code, confirm_code):
    request_code()
    for _ in range(5):
        confirm_code("wrong!")

    assert confirm_code(request_code()).status_code == 200


def test_code_does_not_work_for_another_account(create_client, request_code, confirm_code):
    assert confirm_code(request_code(), create_client().email).status_code == 400


def test_unknown_address_gets_the_same_response_and_no_email(anonymous_client, client, mailer):
    responses = [
        anonymous_client.post("/auth/password-reset", json={"email": email})
        for email in ("nobody@example.com", client.email)
    ]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2
    assert [message.recipient for message in mailer.messages] == [client.email]


def test_confirming_for_an_unknown_address_looks_like_a_wrong_code(request_code, confirm_code):
    request_code()

    assert confirm_code("wrong!", "nobody@example.com").json() == confirm_code("wrong!").json()
