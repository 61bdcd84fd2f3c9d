import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI

from ironline.body_limit import BodyLimitMiddleware
from ironline.config import Settings
from ironline.database import Database
from ironline.errors import ErrorBody, register_error_handlers
from ironline.jobs.publisher import JobPublisher
from ironline.mailer import Mailer
from ironline.oauth.providers import OAuthProvider
from ironline.oauth.setup import configure_oauth
from ironline.rate_limits import RateLimiter
from ironline.realtime.hub import EventHub
from ironline.request_logging import RequestLoggingMiddleware
from ironline.routers import ROUTERS

# At the default of 700, a pull or an export spends a quarter of its time rescanning live rows.
GC_ALLOCATION_THRESHOLD = 100_000


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    rate_limiter: RateLimiter,
    job_publisher: JobPublisher,
    oauth_providers: Sequence[OAuthProvider],
) -> FastAPI:
    """Build the API. The production entry, the dev entry and the tests differ only in arguments."""
    database = Database(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Every full garbage collection would otherwise scan all imported modules, which doubles
        # the time of a large sync request.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        yield
        database.close()

    app = FastAPI(
        title="Ironline API",
        version="1.0.0",
        lifespan=manage_lifespan,
        docs=None,
        # The generated client names each hook after its operation id.
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.mailer = mailer
    app.state.rate_limiter = rate_limiter
    app.state.job_publisher = job_publisher
    app.state.event_hub = EventHub()

    configure_oauth(app, settings, oauth_providers)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
