from fastapi import APIRouter, BackgroundTasks

from ironline.auth.dependencies import CurrentUserId
from ironline.dependencies import (
    DatabaseDep,
    EventHubDep,
    MailerDep,
    RateLimiterDep,
    SettingsDep,
)
from ironline.moderation import service
from ironline.moderation.schemas import BlockRequest, ReportRequest
from ironline.partners.schemas import LifterName
from ironline.rate_limits import RateLimit
from ironline.realtime.events import CREW_CHANGED, PARTNER_LINK_CHANGED
from ironline.schemas import Id

REPORTS_PER_USER = RateLimit("report per user", "10/day")

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
def list_blocks(user_id: CurrentUserId, database: DatabaseDep) -> list[LifterName]:
    with database.read() as session:
        return service.load_blocked_lifters(session, user_id)


@router.post("/blocks", status_code=204)
def block_user(
    body: BlockRequest, user_id: CurrentUserId, database: DatabaseDep, hub: EventHubDep
) -> None:
    with database.write() as session:
        service.add_block(session, user_id, body.user_id)
    hub.publish([user_id, body.user_id], PARTNER_LINK_CHANGED)
    hub.publish([user_id, body.user_id], CREW_CHANGED)


@router.delete("/blocks/{blocked_id}", status_code=204)
def unblock_user(blocked_id: Id, user_id: CurrentUserId, database: DatabaseDep) -> None:
    with database.write() as session:
        service.remove_block(session, user_id, blocked_id)


@router.post("/reports", status_code=204)
def report_user(
    body: ReportRequest,
    user_id: CurrentUserId,
    database: DatabaseDep,
    settings: SettingsDep,
    mailer: MailerDep,
    rate_limiter: RateLimiterDep,
    background_tasks: BackgroundTasks,
) -> None:
    rate_limiter.check(REPORTS_PER_USER, user_id)
    with database.write() as session:
        service.add_report(session, user_id, body)
        email_body = service.build_report_email(session, user_id, body)
    subject = f"Ironline user report: {body.reason}"
    background_tasks.add_task(mailer.send, settings.operator_email, subject, email_body)
