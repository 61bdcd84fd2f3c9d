"""Google's and Apple's configurations, with the local provider in place of their servers."""

from dataclasses import replace

import jwt
import pytest
from fastapi.testclient import TestClient
from joserfc.jwk import ECKey
from pydantic import ValidationError

from dev.settings import build_default_settings
from ironline.config import Settings
from ironline.oauth.providers import load_providers
from tests.oauth_flow import parse_query, start_flow, submit_provider_form

PUBLIC_URL = "https://api.ironline.example"
GOOGLE_SETTINGS = {"google_client_id": "google-id", "google_client_secret": "google-secret"}
APPLE_KEY = ECKey.generate_key()


@pytest.fixture
def build_settings(tmp_path):
    return lambda **values: Settings(_env_file=None, **build_default_settings(tmp_path) | values)


@pytest.fixture
def settings(settings, build_settings, tmp_path):
    key_path = tmp_path / "apple.p8"
    key_path.write_bytes(APPLE_KEY.as_pem(private=True))
    return build_settings(
        public_url=PUBLIC_URL,
        apple_client_id="app.ironline.signin",
        apple_team_id="TEAM",
        apple_key_id="KEY",
        apple_private_key_file=key_path,
        **GOOGLE_SETTINGS,
    )


@pytest.fixture
def oauth_providers(settings, local_provider):
    local = local_provider.describe()
    return [
        replace(
            provider,
            metadata_url=local.metadata_url,
            client_options={**provider.client_options, **local.client_options},
        )
        for provider in load_providers(settings)
    ]


@pytest.fixture
def browser(app):
    return TestClient(app, base_url=PUBLIC_URL)


def test_no_provider_is_enabled_by_default(build_settings):
    assert load_providers(build_settings()) == []


def test_incomplete_provider_settings_are_refused(build_settings):
    with pytest.raises(ValidationError, match="Google sign-in also needs GOOGLE_CLIENT_SECRET"):
        build_settings(public_url=PUBLIC_URL, google_client_id="google-id")


def test_provider_needs_a_public_url_with_tls(build_settings):
    with pytest.raises(ValidationError, match="needs a PUBLIC_URL"):
        build_settings(**GOOGLE_SETTINGS)


def test_google_flow_ends_with_a_code(browser):
    callback_url = submit_provider_form(browser, "google", email="sam@example.com")

    response = browser.get(callback_url, follow_redirects=False)

    assert callback_url.startswith("https://api.ironline.example/auth/oauth/google/callback?")
    assert list(parse_query(response.headers["Location"])) == ["code"]


def test_apple_is_asked_for_a_form_post(browser):
    provider_url = start_flow(browser, "apple").headers["Location"]

    assert parse_query(provider_url)["response_mode"] == "form_post"


def test_flow_cookie_is_sent_with_a_cross_site_post(browser):
    assert "samesite=none; secure" in start_flow(browser, "apple").headers["Set-Cookie"]


def test_apple_flow_ends_with_a_code_after_a_form_post(browser):
    form = parse_query(submit_provider_form(browser, "apple", email="sam@example.com"))

    response = browser.post("/auth/oauth/apple/callback", data=form, follow_redirects=False)

    assert list(parse_query(response.headers["Location"])) == ["code"]


def test_apple_client_secret_is_signed_with_the_team_key(settings):
    secret = load_providers(settings)[0].create_client_secret()

    public_key = jwt.Key.load(APPLE_KEY.as_pem(private=False), "ES256")
    claims = jwt.decode(secret, public_key, ["ES256"], audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM", "app.ironline.signin")
    assert jwt.get_unverified_header(secret)["kid"] == "KEY"
