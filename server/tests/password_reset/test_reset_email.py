import email
import email.policy
import re
import string

import pytest
from aiosmtpd.controller import Controller
from structlog.testing import capture_logs

from dev.processes import find_free_port
from ironline.emails import templates
from ironline.emails.templates import EmailText, load_templates
from ironline.mailer import SmtpMailer
from tests.builders import build_profile


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def inbox(smtp_port):
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def mailer(settings, smtp_port):
    return SmtpMailer(settings.model_copy(update={"smtp_port": smtp_port, "smtp_security": "none"}))


@pytest.fixture
def german_template(monkeypatch):
    german = {"passwordReset": EmailText(subject="Passwort zurücksetzen", body="Code: {code}")}
    monkeypatch.setattr(templates, "load_templates", lambda: load_templates() | {"de": german})


def request_reset(client, **fields):
    return client.post("/auth/password-reset", json={"email": client.email} | fields)


def list_placeholders(template):
    return sorted(name for _, name, _, _ in string.Formatter().parse(template.body) if name)


def test_code_arrives_over_smtp_and_resets_the_password(client, inbox):
    request_reset(client)
    (message,) = inbox.messages
    code = re.search(r"\d{6}", message.get_content()).group()

    body = {"email": message["To"], "code": code, "newPassword": "a new password"}
    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200


def test_email_is_in_the_language_of_the_profile(client, inbox, german_template):
    client.save("profile", build_profile(client.user_id, language="de"))

    request_reset(client, language="en")

    assert inbox.messages[0]["Subject"] == "Passwort zurücksetzen"


def test_email_is_in_the_language_of_the_request_before_onboarding(client, inbox, german_template):
    request_reset(client, language="de")

    assert inbox.messages[0]["Subject"] == "Passwort zurücksetzen"


def test_unknown_language_falls_back_to_english(client, inbox):
    request_reset(client, language="tlh")

    assert inbox.messages[0]["Subject"] == "Your Ironline reset code"


def test_unreachable_smtp_server_is_logged_and_leaves_the_response_unchanged(client):
    with capture_logs() as logs:
        response = request_reset(client)

    assert response.status_code == 204
    assert "email_failed" in [entry["event"] for entry in logs]


@pytest.mark.parametrize("language", sorted(load_templates()))
def test_translation_has_the_placeholders_of_the_english_text(language):
    template = load_templates()[language]["passwordReset"]

    assert list_placeholders(template) == ["code", "minutes"]
