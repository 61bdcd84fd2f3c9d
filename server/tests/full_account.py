"""An account with a row in every table that holds user data."""

from dataclasses import dataclass

from ironline.sync.versions import start_epoch
from tests import builders
from tests.client import SignedInClient
from tests.media.uploads import upload_photo, upload_video
from tests.nutrition.builders import request_adjustment
from tests.oauth_flow import obtain_proof
from tests.social import helpers as social

# Part of every text that the account stores, so that a scan can find any of them.
MARKER = "Zyxwv"


@dataclass(frozen=True)
class FullAccount:
    client: SignedInClient
    partner: SignedInClient
    blocked_user_id: str
    crew_id: str
    workout_id: str
    photo_id: str
    form_check_id: str
    job_id: str


def create_full_account(create_client, database):
    client = _create_lifter(create_client(f"{MARKER}@example.com"), MARKER)
    partner = _create_lifter(create_client(), "Partner")
    blocked = _create_lifter(create_client(), "Blocked")
    _save_synced_rows(client)
    _link_sign_in_methods(client)

    social.link_partners(client, partner)
    crew_id = social.create_crew(client, partner)
    former_crew_id = social.create_crew(partner, client)
    client.delete(f"/crews/{former_crew_id}/members/{client.user_id}").raise_for_status()
    workout_id = social.log_workout(client, name=MARKER, notes=MARKER)
    social.give_heart(partner, workout_id).raise_for_status()
    social.give_heart(client, social.log_workout(partner)).raise_for_status()
    report = {"userId": blocked.user_id, "reason": "spam", "details": MARKER}
    client.post("/reports", json=report).raise_for_status()
    social.block_user(client, blocked)
    _upload_stats(client)
    with database.write() as session:
        start_epoch(session)

    return FullAccount(
        client=client,
        partner=partner,
        blocked_user_id=blocked.user_id,
        crew_id=crew_id,
        workout_id=workout_id,
        photo_id=upload_photo(client).json()["id"],
        form_check_id=upload_video(client).json()["id"],
        job_id=request_adjustment(client)["id"],
    )


def _create_lifter(client, name):
    client.save("profile", builders.build_profile(client.user_id, displayName=name))
    client.put("/gym-location", json={"latitude": 38.72, "longitude": -9.14}).raise_for_status()
    settings = {"isDiscoverable": True, "contactLine": name}
    client.patch("/partner-settings", json=settings).raise_for_status()
    return client


def _save_synced_rows(client):
    user_id = client.user_id
    client.save("trainingSettings", builders.build_training_settings(user_id))
    client.save("foodSettings", builders.build_food_settings(user_id))
    client.save("exercise", builders.build_exercise(name=MARKER))
    client.save("routine", builders.build_routine(name=MARKER))
    client.save("bodyEntry", builders.build_body_entry())
    client.save("recoveryCheckin", builders.build_recovery_checkin(user_id))
    client.save("meal", builders.build_meal(name=MARKER))
    client.save("plannedTrainingDay", builders.build_planned_training_day(user_id))


def _link_sign_in_methods(client):
    """Also leave a reset code and an OAuth grant unredeemed."""
    client.post("/account/identities", json=obtain_proof(client, client.email)).raise_for_status()
    obtain_proof(client, client.email)
    client.post("/auth/password-reset", json={"email": client.email}).raise_for_status()


def _upload_stats(client):
    stats = builders.build_stats(
        client.sync()["cursor"],
        personalRecords=[builders.build_personal_record()],
        dotsSnapshots=[builders.build_dots_snapshot()],
    )
    client.put("/stats", json=stats).raise_for_status()
