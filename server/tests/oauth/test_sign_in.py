from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
import time_machine
from fastapi.testclient import TestClient

from ironline.clock import get_utc_now
from tests.oauth_flow import (
    obtain_proof,
    parse_query,
    run_flow,
    sign_in_with_provider,
    start_flow,
    submit_provider_form,
)


@pytest.fixture
def browser(anonymous_client):
    return anonymous_client


def exchange_code(browser, proof):
    return browser.post("/auth/oauth/exchange", json=proof)


def test_configured_providers_are_listed(browser):
    assert browser.get("/auth/providers").json() == [{"name": "local", "displayName": "Local ID"}]


def test_provider_that_is_not_configured_returns_404(browser):
    assert start_flow(browser, provider="google").status_code == 404


def test_first_sign_in_creates_an_account(browser):
    assert sign_in_with_provider(browser, "Sam@Example.com").json()["email"] == "sam@example.com"


def test_second_sign_in_returns_the_same_account(browser):
    user_id = sign_in_with_provider(browser).json()["userId"]

    assert sign_in_with_provider(browser).json()["userId"] == user_id


def test_deep_link_carries_only_a_code(browser):
    deep_link = run_flow(browser, email="sam@example.com")

    assert deep_link.startswith("ironline://oauth?")
    assert list(parse_query(deep_link)) == ["code"]


def test_identity_is_never_merged_into_an_account_with_its_email(browser, client):
    assert sign_in_with_provider(browser, client.email).json()["code"] == "email_taken"


def test_unverified_email_creates_no_account(browser):
    response = sign_in_with_provider(browser, is_email_verified=False)

    assert response.json()["code"] == "email_not_verified"


def test_cancelling_returns_to_the_app(browser):
    assert run_flow(browser, is_cancelled=True) == "ironline://oauth?error=cancelled"


def test_code_works_once(browser):
    proof = obtain_proof(browser)
    exchange_code(browser, proof)

    assert exchange_code(browser, proof).json()["code"] == "invalid_oauth_code"


def test_code_expires_after_60_seconds(browser):
    proof = obtain_proof(browser)

    with time_machine.travel(get_utc_now() + timedelta(seconds=60)):
        assert exchange_code(browser, proof).json()["code"] == "invalid_oauth_code"


def test_code_is_refused_with_another_verifier(browser):
    proof = obtain_proof(browser) | {"codeVerifier": "x" * 43}

    assert exchange_code(browser, proof).json()["code"] == "invalid_oauth_code"


def test_redirect_uri_outside_the_app_is_refused(browser):
    response = start_flow(browser, redirect_uri="https://example.com/oauth")

    assert response.json()["params"] == {"field": "redirectUri"}


def test_callback_in_another_browser_is_refused(app, browser):
    callback_url = submit_provider_form(browser, email="sam@example.com")

    assert TestClient(app).get(callback_url, follow_redirects=False).status_code == 404


@pytest.mark.parametrize("parameter", ["state", "code"])
def test_callback_with_a_wrong_parameter_fails_the_sign_in(browser, parameter):
    callback_url = submit_provider_form(browser, email="sam@example.com")
    altered_url = callback_url.replace(f"{parameter}=", f"{parameter}=x")

    response = browser.get(altered_url, follow_redirects=False)

    assert response.headers["Location"] == "ironline://oauth?error=failed"


class TestUnavailableProvider:
    @pytest.fixture
    def oauth_providers(self, local_provider):
        transport = httpx2.MockTransport(lambda _: httpx2.Response(503))
        return [replace(local_provider.describe(), client_options={"transport": transport})]

    def test_flow_returns_to_the_app_as_failed(self, browser):
        assert start_flow(browser).headers["Location"] == "ironline://oauth?error=failed"
