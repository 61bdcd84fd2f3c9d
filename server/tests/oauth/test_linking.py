from ironline.account import router
from ironline.oauth.grants import redeem_grant
from tests.client import SignedInClient
from tests.oauth_flow import link_identity, sign_in_with_provider


def test_linked_identity_signs_in_to_the_account(client, anonymous_client):
    link_identity(client)

    assert sign_in_with_provider(anonymous_client).json()["userId"] == client.user_id


def test_account_lists_its_sign_in_methods(create_client):
    client = create_client("alex@example.com")

    link_identity(client)

    assert client.get("/account").json() == {
        "email": "alex@example.com",
        "hasPassword": True,
        "linkedProviders": ["local"],
    }


def test_identity_of_another_account_cannot_be_linked(client, create_client):
    link_identity(create_client())

    assert link_identity(client).json()["code"] == "identity_taken"


def test_provider_can_be_linked_once(client):
    link_identity(client)

    assert link_identity(client, "other@example.com").json()["code"] == "provider_already_linked"


def test_unlinked_identity_no_longer_signs_in_to_the_account(client, anonymous_client):
    link_identity(client)

    client.delete("/account/identities/local")

    assert sign_in_with_provider(anonymous_client).json()["userId"] != client.user_id


def test_unlinking_revokes_the_refresh_token(client, local_provider):
    link_identity(client)

    client.delete("/account/identities/local")

    assert local_provider.revoked_tokens == ["refresh:subject:sam@example.com"]


def test_only_sign_in_method_cannot_be_unlinked(app, anonymous_client):
    client = SignedInClient(app, sign_in_with_provider(anonymous_client).json())

    assert client.delete("/account/identities/local").json()["code"] == "last_sign_in_method"


def test_session_that_is_revoked_during_the_request_links_nothing(
    client, second_device, monkeypatch
):
    def log_out_and_redeem_grant(*arguments):
        client.post("/auth/logout")
        return redeem_grant(*arguments)

    monkeypatch.setattr(router, "redeem_grant", log_out_and_redeem_grant)

    link_identity(client)

    assert second_device.get("/account").json()["linkedProviders"] == []
