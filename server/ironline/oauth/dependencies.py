from typing import Annotated

from fastapi import Depends

from ironline.dependencies import create_state_getter
from ironline.errors import NotFoundError
from ironline.oauth.providers import OAuthProvider

ProvidersDep = Annotated[dict[str, OAuthProvider], Depends(create_state_getter("oauth_providers"))]


async def get_provider(provider: str, providers: ProvidersDep) -> OAuthProvider:
    if provider not in providers:
        raise NotFoundError(f"provider {provider} is not configured")
    return providers[provider]


ProviderDep = Annotated[OAuthProvider, Depends(get_provider)]
