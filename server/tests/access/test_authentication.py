import re

from tests.access.routes import DOCUMENT, ROUTES

PUBLIC_ROUTE_NAMES = {
    "confirm_password_reset",
    "exchange_oauth_code",
    "get_health",
    "list_oauth_providers",
    "log_in",
    "request_password_reset",
    "sign_up",
    "start_oauth",
}


def list_routes_that_accept(client):
    """Return the names of the routes that answer `client` with anything but a 401."""
    return {
        route.name
        for route in ROUTES
        if client.request(route.method, re.sub(r"\{\w+\}", "id", route.path)).status_code != 401
    }


def test_openapi_file_lists_the_routes_of_the_app(app):
    assert app.openapi()["paths"].keys() == DOCUMENT["paths"].keys()


def test_only_public_routes_accept_a_missing_token(anonymous_client):
    assert list_routes_that_accept(anonymous_client) == PUBLIC_ROUTE_NAMES


def test_only_public_routes_accept_a_revoked_token(client):
    client.post("/auth/logout")

    assert list_routes_that_accept(client) == PUBLIC_ROUTE_NAMES
