"""The API with its development stand-ins."""

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.oauth_provider import MOUNT_PATH, LocalProvider
from dev.stand_ins import RecordedEmail, RecordingMailer, UnlimitedRateLimiter
from ironline.config import Settings
from ironline.jobs.publisher import CeleryJobPublisher
from ironline.main import create_app
from ironline.oauth.providers import load_providers


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = RecordingMailer()
    local_provider = LocalProvider()
    app = create_app(
        settings,
        mailer=mailer,
        rate_limiter=UnlimitedRateLimiter(),
        job_publisher=CeleryJobPublisher(settings.redis_url),
        oauth_providers=[*load_providers(settings), local_provider.describe()],
    )
    app.mount(MOUNT_PATH, local_provider.app)

    # The browser preview has another origin. A phone needs no CORS headers.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.get("/dev/mail", include_in_schema=False)
    def list_emails(recipient: str) -> list[RecordedEmail]:
        return [message for message in mailer.messages if message.recipient == recipient]

    return app
