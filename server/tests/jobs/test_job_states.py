from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete, func, select

from ironline.auth.models import User
from ironline.clock import get_utc_now
from ironline.jobs.models import Job, JobKind
from ironline.jobs.runner import JobFailedError, run_job
from ironline.schemas import ApiModel
from tests.nutrition.builders import request_adjustment

RESULT = ApiModel()


@pytest.fixture
def clock():
    with time_machine.travel(get_utc_now().replace(microsecond=0), tick=False) as traveller:
        yield traveller


@pytest.fixture
def job_id(clock, client):
    return request_adjustment(client)["id"]


@pytest.fixture
def run_handler(database, settings, job_id):
    """Return a function that runs the job as a worker would, with the given handler."""
    return lambda handler: run_job(database, settings, {JobKind.FOOD_ADJUSTMENT: handler}, job_id)


def get_state(client, job_id):
    job = client.get(f"/jobs/{job_id}").json()
    return job["status"], job["errorCode"]


def test_new_job_is_published(job_id, job_publisher):
    assert job_publisher.job_ids == [job_id]


def test_job_is_pending_after_119_seconds(client, clock, job_id):
    clock.shift(timedelta(seconds=119))

    assert client.get(f"/jobs/{job_id}").json() == {
        "id": job_id,
        "status": "pending",
        "errorCode": None,
        "remainingSeconds": 1,
    }


def test_job_times_out_after_120_seconds(client, clock, job_id):
    clock.shift(timedelta(seconds=120))

    assert get_state(client, job_id) == ("failed", "job_timeout")


def test_finished_job_does_not_time_out(client, clock, job_id, run_handler):
    run_handler(lambda _context: RESULT)

    clock.shift(timedelta(minutes=10))

    assert get_state(client, job_id) == ("done", None)


def test_job_fails_at_once_when_the_broker_is_unavailable(client, job_publisher):
    job_publisher.is_available = False

    job = request_adjustment(client)

    assert get_state(client, job["id"]) == ("failed", "jobs_unavailable")


def test_handler_sets_the_error_code(client, job_id, run_handler):
    def refuse_input(_context):
        raise JobFailedError("unreadable_video")

    run_handler(refuse_input)

    assert get_state(client, job_id) == ("failed", "unreadable_video")


def test_unexpected_exception_fails_the_job(client, job_id, run_handler):
    run_handler(lambda _context: 1 / 0)

    assert get_state(client, job_id) == ("failed", "job_failed")


def test_repeated_delivery_does_not_call_the_handler(run_handler):
    contexts = []
    run_handler(lambda _context: RESULT)

    run_handler(contexts.append)

    assert contexts == []


def test_result_after_the_timeout_is_discarded(client, clock, job_id, run_handler):
    def finish_late(_context):
        clock.shift(timedelta(seconds=121))
        return RESULT

    run_handler(finish_late)

    assert get_state(client, job_id) == ("failed", "job_timeout")


def test_result_for_a_deleted_account_is_discarded(database, run_handler):
    def delete_account(context):
        with database.write() as session:
            session.execute(delete(User).where(User.id == context.user_id))
        return RESULT

    run_handler(delete_account)

    with database.read() as session:
        assert session.scalar(select(func.count(Job.id))) == 0


def test_retry_restarts_the_timeout(client, clock, job_id):
    clock.shift(timedelta(minutes=3))

    job = client.post(f"/jobs/{job_id}/retry").json()

    assert (job["status"], job["remainingSeconds"]) == ("pending", 120)


def test_repeated_retry_publishes_once(client, clock, job_id, job_publisher):
    clock.shift(timedelta(minutes=3))
    job_publisher.job_ids.clear()

    client.post(f"/jobs/{job_id}/retry")
    client.post(f"/jobs/{job_id}/retry")

    assert job_publisher.job_ids == [job_id]


def test_retry_leaves_a_finished_job_unchanged(client, job_id, run_handler):
    run_handler(lambda _context: RESULT)

    assert client.post(f"/jobs/{job_id}/retry").json()["status"] == "done"


def test_failure_of_an_earlier_attempt_does_not_fail_the_retry(client, clock, job_id, run_handler):
    def fail_after_retry(_context):
        clock.shift(timedelta(minutes=3))
        client.post(f"/jobs/{job_id}/retry")
        raise JobFailedError("job_failed")

    run_handler(fail_after_retry)

    assert get_state(client, job_id) == ("pending", None)


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/jobs/{}"), ("POST", "/jobs/{}/retry"), ("GET", "/food-adjustments/{}")],
)
def test_job_of_another_user_returns_404(create_client, job_id, run_handler, method, path):
    run_handler(lambda _context: RESULT)

    assert create_client().request(method, path.format(job_id)).status_code == 404
