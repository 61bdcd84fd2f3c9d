from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from ironline.auth.sessions import TOKEN_LIFETIME
from ironline.clock import get_utc_now
from ironline.realtime import router
from tests.client import PASSWORD
from tests.social.helpers import create_crew, give_heart, log_workout, post_link


@contextmanager
def open_socket(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": client.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_heart_reaches_the_author_and_the_crew_without_user_data(ana, ben, cleo):
    create_crew(ana, ben, cleo)
    workout_id = log_workout(ben)

    with open_socket(ben) as author_socket, open_socket(cleo) as member_socket:
        give_heart(ana, workout_id)

        assert author_socket.receive_json() == {"type": "heart.created", "isOwnWorkout": True}
        assert member_socket.receive_json() == {"type": "heart.created", "isOwnWorkout": False}


def test_workout_reaches_the_crew_without_user_data(ana, ben):
    create_crew(ana, ben)

    with open_socket(ana) as socket:
        log_workout(ben)

        assert socket.receive_json() == {"type": "crew.streak"}


def test_request_reaches_its_recipient_without_user_data(ana, ben):
    with open_socket(ben) as socket:
        post_link(ana, "request", ben)

        assert socket.receive_json() == {"type": "partner.request"}


def test_stranger_receives_no_crew_events(ana, ben, cleo):
    with open_socket(cleo) as socket:
        create_crew(ana, ben)
        give_heart(ana, log_workout(ben))
        post_link(ana, "request", cleo)

        assert socket.receive_json() == {"type": "partner.request"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not JSON", "[]"])
def test_first_message_without_a_valid_token_closes_the_socket(client, message):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_silent_client_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 4401


def test_signing_out_closes_the_socket(client):
    with open_socket(client) as socket:
        client.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_deleting_the_account_closes_the_socket(client):
    with open_socket(client) as socket:
        client.request("DELETE", "/account", json={"password": PASSWORD})

        assert receive_close_code(socket) == 4401


def test_token_expiry_closes_the_socket(client, monkeypatch):
    monkeypatch.setattr(router, "get_utc_now", lambda: get_utc_now() + TOKEN_LIFETIME)

    with open_socket(client) as socket:
        assert receive_close_code(socket) == 4401
