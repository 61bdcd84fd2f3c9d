from tests.client import PASSWORD


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_email_matches_regardless_of_case_and_surrounding_spaces(anonymous_client, create_client):
    client = create_client("alex@example.com")

    assert log_in(anonymous_client, "  ALEX@example.com ").json()["userId"] == client.user_id


def test_wrong_password_returns_400_so_that_the_app_does_not_sign_out(anonymous_client, client):
    response = log_in(anonymous_client, client.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_client, client):
    wrong_password_response = log_in(anonymous_client, client.email, "wrong password")

    assert log_in(anonymous_client, "nobody@example.com").json() == wrong_password_response.json()


def test_characters_beyond_the_72_bytes_of_bcrypt_count(anonymous_client):
    credentials = {"email": "alex@example.com", "password": "x" * 99 + "a"}
    anonymous_client.post("/auth/signup", json=credentials)

    assert log_in(anonymous_client, "alex@example.com", "x" * 99 + "b").status_code == 400
