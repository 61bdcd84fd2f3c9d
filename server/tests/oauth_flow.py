"""Plays the app and its browser in a social sign-in."""

from urllib.parse import parse_qsl, urlsplit

# The example in RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_flow(browser, provider="local", redirect_uri="ironline://oauth"):
    params = {"codeChallenge": CODE_CHALLENGE, "redirectUri": redirect_uri}
    return browser.get(f"/auth/oauth/{provider}/start", params=params, follow_redirects=False)


def submit_provider_form(browser, provider="local", **form):
    """Return the callback URL to which the provider sends the browser."""
    provider_url = start_flow(browser, provider).headers["Location"]
    return browser.post(provider_url, data=form, follow_redirects=False).headers["Location"]


def run_flow(browser, **form):
    """Return the deep link at which the flow ends."""
    callback_url = submit_provider_form(browser, **form)
    return browser.get(callback_url, follow_redirects=False).headers["Location"]


def obtain_proof(browser, email="sam@example.com", **form):
    code = parse_query(run_flow(browser, email=email, **form))["code"]
    return {"code": code, "codeVerifier": CODE_VERIFIER}


def sign_in_with_provider(browser, email="sam@example.com", **form):
    return browser.post("/auth/oauth/exchange", json=obtain_proof(browser, email, **form))


def link_identity(client, email="sam@example.com", **form):
    return client.post("/account/identities", json=obtain_proof(client, email, **form))
