import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import select

from ironline.database import load_metadata
from ironline.jobs.runner import run_job
from ironline.worker import JOB_HANDLERS
from tests.client import PASSWORD, SignedInClient
from tests.full_account import MARKER, create_full_account
from tests.oauth_flow import obtain_proof, sign_in_with_provider


@pytest.fixture
def account(create_client, database):
    return create_full_account(create_client, database)


def delete_account(client, proof=None):
    return client.request("DELETE", "/account", json=proof or {"password": PASSWORD})


def list_tables_that_mention(database, account):
    terms = (account.client.user_id, account.workout_id, MARKER.lower())
    with database.read() as session:
        contents = {
            name: repr(session.execute(select(table)).all()).lower()
            for name, table in load_metadata().tables.items()
        }
    return {name for name, content in contents.items() if any(term in content for term in terms)}


def test_full_account_has_a_row_in_every_table_with_user_data(database, account):
    other_tables = load_metadata().tables.keys() - list_tables_that_mention(database, account)

    assert other_tables == {"deleted_accounts", "epochs"}


def test_no_table_holds_anything_of_the_user_afterwards(database, account):
    delete_account(account.client)

    assert list_tables_that_mention(database, account) == set()


def test_database_file_holds_no_text_of_the_user_afterwards(database, account, tmp_path):
    delete_account(account.client)

    database.close()

    assert MARKER.lower().encode() not in (tmp_path / "ironline.db").read_bytes().lower()


def test_media_directory_is_empty_afterwards(settings, account):
    delete_account(account.client)

    assert list(settings.media_directory.iterdir()) == []


def test_queued_jobs_store_nothing_afterwards(database, settings, job_publisher, account):
    delete_account(account.client)

    for job_id in job_publisher.job_ids:
        run_job(database, settings, JOB_HANDLERS, job_id)

    assert list_tables_that_mention(database, account) == set()
    assert list(settings.media_directory.iterdir()) == []


def test_other_users_keep_their_rows(account):
    changes = account.partner.sync()["changes"]

    delete_account(account.client)

    assert account.partner.sync()["changes"] == changes


def test_other_device_learns_that_the_account_was_deleted(client, second_device):
    delete_account(client)

    response = second_device.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_sockets_are_closed(client, second_device):
    with second_device.websocket_connect("/ws") as socket:
        socket.send_json({"token": second_device.token})
        socket.receive_json()

        delete_account(client)

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_refresh_token_is_revoked_at_the_provider(local_provider, account):
    delete_account(account.client)

    assert local_provider.revoked_tokens == ["refresh:subject:zyxwv@example.com"]


def test_email_can_sign_up_again(client, create_client):
    delete_account(client)

    assert create_client(client.email).user_id != client.user_id


@pytest.mark.parametrize("proof", [{"password": "wrong password"}, {"password": None}])
def test_deletion_needs_the_password(client, proof):
    assert delete_account(client, proof).json()["code"] == "invalid_credentials"


def test_account_without_a_password_is_deleted_after_a_fresh_sign_in(app, anonymous_client):
    client = SignedInClient(app, sign_in_with_provider(anonymous_client).json())

    assert delete_account(client, {"oauth": obtain_proof(client)}).status_code == 204


def test_identity_of_another_account_does_not_authorize_deletion(client, anonymous_client):
    sign_in_with_provider(anonymous_client)

    response = delete_account(client, {"oauth": obtain_proof(client)})

    assert response.json()["code"] == "invalid_credentials"
