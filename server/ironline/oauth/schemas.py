from typing import Annotated

from pydantic import Field

from ironline.schemas import ApiModel


class OauthProviderInfo(ApiModel):
    name: str
    display_name: str


class OauthStart(ApiModel):
    """What the app sends to begin a flow, kept in the browser's cookie until the callback."""

    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    redirect_uri: Annotated[str, Field(max_length=500)]


class OauthProof(ApiModel):
    """The code from the deep link, and the PKCE verifier that only the app knows."""

    code: Annotated[str, Field(min_length=1, max_length=100)]
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
