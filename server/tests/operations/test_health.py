from sqlalchemy import text

from dev.processes import run_redis


def test_api_is_healthy_without_the_broker(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "up", "broker": "down"})


def test_running_broker_is_reported(anonymous_client, settings, tmp_path):
    with run_redis(tmp_path) as redis_url:
        settings.redis_url = redis_url

        assert anonymous_client.get("/health").json()["broker"] == "up"


def test_broken_database_returns_503(anonymous_client, database):
    with database.write() as session:
        session.execute(text("DROP TABLE users"))

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "down")
