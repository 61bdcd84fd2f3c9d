from typing import Literal

from fastapi import APIRouter, Response
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from ironline.auth.models import User
from ironline.database import Database
from ironline.dependencies import DatabaseDep, SettingsDep
from ironline.schemas import ApiModel

BROKER_TIMEOUT_SECONDS = 1

ComponentStatus = Literal["up", "down"]

router = APIRouter(tags=["health"])


class Health(ApiModel):
    database: ComponentStatus
    broker: ComponentStatus


@router.get("/health", responses={503: {"model": Health}})
def get_health(database: DatabaseDep, settings: SettingsDep, response: Response) -> Health:
    """Answer 503 when the database is down. Without the broker, only jobs fail."""
    health = Health(database=_check_database(database), broker=_check_broker(settings.redis_url))
    if health.database == "down":
        response.status_code = 503
    return health


def _check_database(database: Database) -> ComponentStatus:
    try:
        with database.read() as session:
            session.execute(select(User.id).limit(1))
    except SQLAlchemyError:
        return "down"
    return "up"


def _check_broker(redis_url: str) -> ComponentStatus:
    try:
        with Redis.from_url(
            redis_url,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        ) as client:
            client.ping()
    except RedisError:
        return "down"
    return "up"
