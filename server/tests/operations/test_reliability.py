"""Short runs of the commands in `dev/reliability/`."""

from dev.reliability.concurrent_clients import run_load_check
from dev.reliability.kill_during_writes import run_kill_check


def test_killing_the_api_during_writes_loses_no_acknowledged_workout(tmp_path):
    report = run_kill_check(tmp_path, kill_count=2)

    assert report.acknowledged_count > 0
    assert report.fault_count == 0


def test_concurrent_clients_and_a_worker_meet_no_error(tmp_path):
    assert run_load_check(tmp_path, client_count=50, seconds=2).failures == {}
