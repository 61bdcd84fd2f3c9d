import shutil
import socket

import pytest
import structlog
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine

from dev.oauth_provider import MOUNT_PATH, LocalProvider
from dev.settings import build_default_settings
from dev.stand_ins import RecordingMailer, UnlimitedRateLimiter
from ironline.config import Settings
from ironline.database import load_metadata
from ironline.ids import create_id
from ironline.main import create_app
from tests.client import PASSWORD, SignedInClient
from tests.jobs.fakes import RecordingJobPublisher


def pytest_configure():
    # The default renderer takes seconds to print each traceback with its local variables.
    structlog.configure(
        processors=[
            structlog.processors.format_exc_info,
            structlog.dev.ConsoleRenderer(colors=False),
        ]
    )


@pytest.fixture(scope="session")
def empty_database_path(tmp_path_factory):
    """A database built from the models. `test_migrations.py` shows that the migrations agree."""
    path = tmp_path_factory.mktemp("schema") / "empty.db"
    load_metadata().create_all(create_engine(f"sqlite:///{path}", poolclass=NullPool))
    return path


@pytest.fixture(scope="session")
def refusing_port():
    """A port that is reserved, but on which nothing listens."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def settings(tmp_path, empty_database_path, refusing_port):
    shutil.copy(empty_database_path, tmp_path / "ironline.db")
    no_broker = {"redis_url": f"redis://127.0.0.1:{refusing_port}/0"}
    return Settings(_env_file=None, **build_default_settings(tmp_path) | no_broker)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def rate_limiter():
    return UnlimitedRateLimiter()


@pytest.fixture
def job_publisher():
    return RecordingJobPublisher()


@pytest.fixture
def local_provider():
    return LocalProvider()


@pytest.fixture
def oauth_providers(local_provider):
    return [local_provider.describe()]


@pytest.fixture
def app(settings, mailer, rate_limiter, job_publisher, oauth_providers, local_provider):
    app = create_app(
        settings,
        mailer=mailer,
        rate_limiter=rate_limiter,
        job_publisher=job_publisher,
        oauth_providers=oauth_providers,
    )
    app.mount(MOUNT_PATH, local_provider.app)
    yield app
    app.state.database.close()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def create_client(app, anonymous_client):
    """Return a function that signs up a new user."""

    def sign_up(email=None):
        credentials = {"email": email or f"{create_id()}@example.com", "password": PASSWORD}
        return SignedInClient(app, anonymous_client.post("/auth/signup", json=credentials).json())

    return sign_up


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def second_device(app, anonymous_client, client):
    """Another session of the user behind `client`."""
    credentials = {"email": client.email, "password": PASSWORD}
    return SignedInClient(app, anonymous_client.post("/auth/login", json=credentials).json())
