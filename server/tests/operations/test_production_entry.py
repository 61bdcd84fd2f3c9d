import json
import re
import subprocess
import sys

import httpx2
import pytest
from pydantic import ValidationError

from dev.processes import (
    HOST,
    build_environment,
    find_free_port,
    run_process,
    run_redis,
    wait_for_port,
    wait_until,
)
from dev.settings import SERVER_DIRECTORY
from ironline.config import Settings
from ironline.jobs.publisher import CeleryJobPublisher
from ironline.migrate import migrate_database
from ironline.production import create_production_app
from tests.client import PASSWORD
from tests.nutrition.builders import request_adjustment

LIST_IMPORTED_PACKAGES = """
import sys
import ironline.backups, ironline.production, ironline.worker
ironline.production.create_production_app()
print(*{name.partition(".")[0] for name in sys.modules})
"""


def build_production_environment(data_directory):
    return build_environment(data_directory) | {
        "SECRET_KEY": "s" * 32,
        "POSE_MODEL_DIRECTORY": str(data_directory),
        "OPERATOR_EMAIL": "operator@example.com",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "no-reply@example.com",
    }


@pytest.fixture
def environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name, value in build_production_environment(tmp_path).items():
        monkeypatch.setenv(name, value)


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "api.log"


@pytest.fixture(scope="module")
def api(log_path):
    environment = build_production_environment(log_path.parent)
    migrate_database(environment["DATABASE_URL"])
    port = find_free_port()
    entry = "ironline.production:create_production_app"
    command = [sys.executable, "-m", "uvicorn", "--factory", entry, "--port", str(port)]
    with (
        run_process(command, environment, log_path) as process,
        httpx2.Client(base_url=f"http://{HOST}:{port}", timeout=60) as client,
    ):
        wait_for_port(process, port, log_path)
        yield client


def read_log(api, log_path):
    # A request is logged after its response, so one more request shows that it was written.
    api.get("/health")
    return log_path.read_text()


@pytest.mark.parametrize("secret_key", ["", "s" * 31], ids=["missing", "short"])
def test_start_is_refused_without_a_long_secret(environment, monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


def test_start_is_refused_with_a_broker_url_that_celery_cannot_use(environment, monkeypatch):
    monkeypatch.setenv("REDIS_URL", "unix:///run/redis.sock")

    with pytest.raises(ValidationError, match="redis_url"):
        create_production_app()


def test_production_imports_nothing_from_dev_or_tests(environment):
    output = subprocess.check_output(
        [sys.executable, "-c", LIST_IMPORTED_PACKAGES], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"dev", "tests"} & set(output.split()) == set()


@pytest.mark.parametrize("path", ["/dev/mail?recipient=a", "/dev/oauth/authorize"])
def test_dev_route_is_absent(api, path):
    assert api.get(path).status_code == 404


def test_local_provider_is_absent(api):
    assert api.get("/auth/providers").json() == []


def test_demo_login_is_absent(api):
    login = json.loads((SERVER_DIRECTORY / "dev/seed/demo_login.json").read_text())

    assert api.post("/auth/login", json=login).status_code == 400


def test_request_is_logged_as_json_under_the_id_of_its_response(api, log_path):
    request_id = api.get("/account").headers["X-Request-ID"]

    entries = [json.loads(line) for line in read_log(api, log_path).splitlines()]

    (entry,) = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["method"], entry["path"], entry["status_code"]) == ("GET", "/account", 401)


def test_log_holds_no_password_token_or_code(api, log_path):
    credentials = {"email": "alex@example.com", "password": PASSWORD}
    token = api.post("/auth/signup", json=credentials).json()["token"]
    api.get("/account", headers={"Authorization": f"Bearer {token}"})
    api.post("/auth/login", json=credentials | {"email": "malformed"})
    api.get("/auth/oauth/google/callback", params={"code": "provider-code"})
    reset = {"email": "alex@example.com", "code": "qwerty", "newPassword": PASSWORD}
    api.post("/auth/password-reset/confirm", json=reset)

    log = read_log(api, log_path)

    assert [text for text in (PASSWORD, token, "provider-code", "qwerty") if text in log] == []


def test_worker_runs_a_job_and_logs_it_as_json(client, tmp_path):
    job_id = request_adjustment(client)["id"]
    command = [sys.executable, "-m", "ironline.worker", "--concurrency", "1"]
    worker_log_path = tmp_path / "worker.log"

    with run_redis(tmp_path) as redis_url:
        CeleryJobPublisher(redis_url).publish(job_id)
        environment = build_production_environment(tmp_path) | {"REDIS_URL": redis_url}
        with run_process(command, environment, worker_log_path):
            wait_until(lambda: client.get(f"/jobs/{job_id}").json()["status"] != "pending")

    (line,) = [line for line in worker_log_path.read_text().splitlines() if "job_id" in line]
    assert json.loads(line)["event"] == "job_done"


def test_env_example_lists_every_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    names = re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE)

    assert sorted(names) == sorted(name.upper() for name in Settings.model_fields)
