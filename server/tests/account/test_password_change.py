from tests.client import PASSWORD

NEW_PASSWORD = "a new password"


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", json=body)


def test_new_password_signs_in(client):
    change_password(client)

    response = client.post("/auth/login", json={"email": client.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_wrong_current_password_is_refused(client):
    assert change_password(client, "wrong password").json()["code"] == "invalid_credentials"


def test_change_revokes_the_tokens_of_other_devices(client, second_device):
    change_password(client)

    assert second_device.get("/account").status_code == 401


def test_change_keeps_this_device_signed_in(client):
    change_password(client)

    assert client.get("/account").status_code == 200
