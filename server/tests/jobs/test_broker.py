"""Jobs through a real Redis and a real Celery worker."""

import socket

import pytest
import time_machine
from redis import Redis

from dev.processes import find_free_port, run_redis, run_worker, wait_until
from ironline.clock import get_utc_now
from ironline.jobs.publisher import CeleryJobPublisher
from ironline.jobs.service import JOB_TIMEOUT
from tests.builders import build_meal
from tests.nutrition.builders import request_adjustment

QUEUE_NAME = "celery"


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def settings(settings, redis_port):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}/0"})


@pytest.fixture
def job_publisher(settings):
    return CeleryJobPublisher(settings.redis_url)


@pytest.fixture
def redis(redis_port, tmp_path):
    with run_redis(tmp_path, redis_port), Redis("127.0.0.1", redis_port) as connection:
        yield connection


def wait_for_outcome(client, job_id):
    wait_until(lambda: client.get(f"/jobs/{job_id}").json()["status"] != "pending")
    return client.get(f"/food-adjustments/{job_id}").json()["outcome"]


def test_worker_runs_a_job_from_redis(client, settings, redis, tmp_path):
    for day in range(1, 15):
        client.save("meal", build_meal(f"2026-06-{day:02}", kcal=2600))

    with run_worker(tmp_path, settings.redis_url):
        outcome = wait_for_outcome(client, request_adjustment(client)["id"])

    assert outcome["proposedBaseKcal"] == 2600


def test_job_of_a_killed_worker_times_out_and_succeeds_on_retry(client, settings, redis, tmp_path):
    job_id = request_adjustment(client)["id"]
    with run_worker(tmp_path, settings.redis_url, "--stand-in", "never"):
        wait_until(lambda: redis.llen(QUEUE_NAME) == 0)

    with time_machine.travel(get_utc_now() + JOB_TIMEOUT):
        assert client.get(f"/jobs/{job_id}").json()["errorCode"] == "job_timeout"
        client.post(f"/jobs/{job_id}/retry")

    with run_worker(tmp_path, settings.redis_url):
        assert wait_for_outcome(client, job_id)["missingDayCount"] == 14


def test_canned_stand_in_replaces_the_result(client, settings, redis, tmp_path):
    with run_worker(tmp_path, settings.redis_url, "--stand-in", "canned"):
        outcome = wait_for_outcome(client, request_adjustment(client)["id"])

    assert outcome["proposedBaseKcal"] == 2610


def test_job_fails_when_redis_refuses_the_connection(client):
    assert request_adjustment(client)["errorCode"] == "jobs_unavailable"


def test_job_fails_when_redis_does_not_respond(client, redis_port):
    with socket.create_server(("127.0.0.1", redis_port)):
        assert request_adjustment(client)["errorCode"] == "jobs_unavailable"


def test_retry_is_queued_once_redis_is_reachable(client, redis_port, tmp_path):
    job_id = request_adjustment(client)["id"]

    with run_redis(tmp_path, redis_port):
        assert client.post(f"/jobs/{job_id}/retry").json()["status"] == "pending"


def test_job_is_queued_after_redis_restarts(client, redis_port, tmp_path):
    with run_redis(tmp_path, redis_port):
        request_adjustment(client)

    with run_redis(tmp_path, redis_port):
        assert request_adjustment(client)["status"] == "pending"


def test_dev_worker_prints_one_line_without_redis(settings, tmp_path):
    with run_worker(tmp_path, settings.redis_url) as worker:
        worker.wait()

    output = (tmp_path / "worker.log").read_text()
    assert [line[:22] for line in output.splitlines()] == ["Redis is not reachable"]
