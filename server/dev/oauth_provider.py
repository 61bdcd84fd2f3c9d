"""A small OpenID Connect provider that signs in any email address without a password."""

import secrets
import time
from typing import Annotated, Any

import httpx2
from authlib.common.urls import add_params_to_uri
from fastapi import FastAPI, Form, HTTPException
from fastapi.responses import FileResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet

from dev.settings import SERVER_DIRECTORY
from ironline.oauth.providers import OAuthProvider

MOUNT_PATH = "/dev/oauth"
# The API calls the provider in-process, so this host is never resolved.
ISSUER = "https://local-provider.invalid"
CLIENT_ID = "ironline-dev"
ID_TOKEN_LIFETIME_SECONDS = 300
SIGN_IN_PAGE_PATH = SERVER_DIRECTORY / "dev" / "oauth_provider.html"

FormText = Annotated[str, Form()]


class LocalProvider:
    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []
        self._key = ECKey.generate_key(auto_kid=True)
        self._claims_by_code: dict[str, dict[str, Any]] = {}

        self.app = FastAPI(openapi_url=None)
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/keys")(self.get_keys)
        self.app.get("/authorize")(self.show_sign_in_page)
        self.app.post("/authorize")(self.authorize)
        self.app.post("/token")(self.issue_tokens)
        self.app.post("/revoke")(self.revoke_token)

    def describe(self) -> OAuthProvider:
        return OAuthProvider(
            name="local",
            display_name="Local ID",
            metadata_url=f"{ISSUER}/.well-known/openid-configuration",
            client_id=CLIENT_ID,
            create_client_secret=lambda: "local-secret",
            client_options={"transport": httpx2.ASGITransport(self.app)},
            revocation_url=f"{ISSUER}/revoke",
        )

    def get_metadata(self) -> dict[str, Any]:
        return {
            "issuer": ISSUER,
            # Relative, so that a phone and the preview each stay on the host that they used.
            "authorization_endpoint": f"{MOUNT_PATH}/authorize",
            "token_endpoint": f"{ISSUER}/token",
            "jwks_uri": f"{ISSUER}/keys",
            "id_token_signing_alg_values_supported": ["ES256"],
        }

    def get_keys(self) -> dict[str, Any]:
        return dict(KeySet([self._key]).as_dict(private=False))

    def show_sign_in_page(self) -> FileResponse:
        return FileResponse(SIGN_IN_PAGE_PATH)

    def authorize(
        self,
        redirect_uri: str,
        state: str,
        nonce: str,
        email: FormText = "",
        is_email_verified: Annotated[bool, Form()] = True,
        is_cancelled: Annotated[bool, Form()] = False,
    ) -> RedirectResponse:
        if is_cancelled:
            params = {"error": "access_denied", "state": state}
        else:
            params = {"code": secrets.token_urlsafe(), "state": state}
            self._claims_by_code[params["code"]] = {
                "sub": f"subject:{email.lower()}",
                "email": email,
                "email_verified": is_email_verified,
                "nonce": nonce,
            }
        return RedirectResponse(add_params_to_uri(redirect_uri, params), status_code=303)

    def issue_tokens(self, code: FormText, client_id: FormText) -> dict[str, str]:
        if code not in self._claims_by_code:
            raise HTTPException(400, "code is unknown or already used")
        now = int(time.time())
        claims = self._claims_by_code.pop(code) | {
            "iss": ISSUER,
            "aud": client_id,
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME_SECONDS,
        }
        return {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "refresh_token": f"refresh:{claims['sub']}",
            "id_token": jwt.encode({"alg": "ES256", "kid": self._key.kid}, claims, self._key),
        }

    def revoke_token(self, token: FormText) -> None:
        self.revoked_tokens.append(token)
