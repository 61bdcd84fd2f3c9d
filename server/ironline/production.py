"""The production entry: `uvicorn --factory ironline.production:create_production_app`."""

import logging

import structlog
from fastapi import FastAPI

from ironline.config import load_settings
from ironline.jobs.publisher import CeleryJobPublisher
from ironline.mailer import SmtpMailer
from ironline.main import create_app
from ironline.oauth.providers import load_providers
from ironline.rate_limits import MemoryRateLimiter
from ironline.request_logging import configure_logging


def create_production_app() -> FastAPI:
    settings = load_settings()
    configure_logging(structlog.processors.JSONRenderer())
    _redirect_uvicorn_logs()
    return create_app(
        settings,
        mailer=SmtpMailer(settings),
        rate_limiter=MemoryRateLimiter(),
        job_publisher=CeleryJobPublisher(settings.redis_url),
        oauth_providers=load_providers(settings),
    )


def _redirect_uvicorn_logs() -> None:
    # The access log prints query strings, which hold OAuth codes.
    logging.getLogger("uvicorn.access").disabled = True
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
