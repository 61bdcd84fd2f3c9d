import pytest
from sqlalchemy import select

from ironline.auth.models import User
from tests.client import PASSWORD


def sign_up(client, email="alex@example.com", password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def test_signup_returns_a_working_token(anonymous_client):
    token = sign_up(anonymous_client).json()["token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "alex@example.com"


def test_email_is_stored_in_lower_case_without_surrounding_spaces(anonymous_client):
    assert sign_up(anonymous_client, " Alex@Example.COM ").json()["email"] == "alex@example.com"


def test_second_signup_with_an_email_returns_409(anonymous_client):
    sign_up(anonymous_client)

    response = sign_up(anonymous_client, "ALEX@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_password_is_stored_as_a_bcrypt_hash(anonymous_client, database):
    sign_up(anonymous_client)

    with database.read() as session:
        assert session.scalar(select(User.password_hash)).startswith("$bcrypt-sha256$")


def test_malformed_email_names_its_field(anonymous_client):
    assert sign_up(anonymous_client, "alex").json()["params"] == {"field": "email"}


@pytest.mark.parametrize("password", ["hunter2", "x" * 129, 12345678])
def test_invalid_password_is_refused_without_being_quoted(anonymous_client, password):
    response = sign_up(anonymous_client, password=password)

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_value",
        "params": {"field": "password", "min": 8, "max": 128},
        "message": "password: must be a string of 8 to 128 characters",
    }
