"""Arranges lifters, partner links and crews through the API."""

from ironline.clock import get_utc_now
from tests.builders import build_stats, build_workout

LISBON = (38.72, -9.14)
DEFAULT_WEIGHTS_KG = {"legs": 100, "back": 80, "chest": 70, "shoulders": 40, "arms": 25, "core": 20}


def upload_muscle_scores(client, weights_kg):
    """Upload high-confidence scores. A group that `weights_kg` lacks has no data."""
    scores = [
        {
            "muscleGroup": group,
            "avgWorkingKg": weights_kg.get(group, 0),
            "exerciseCount": 3 if group in weights_kg else 0,
            "setCount": 30 if group in weights_kg else 0,
            "confidence": "high",
        }
        for group in DEFAULT_WEIGHTS_KG
    ]
    stats = build_stats(client.sync()["cursor"], muscleScores=scores, currentTier="intermediate")
    client.put("/stats", json=stats).raise_for_status()


def set_discoverable(client, is_discoverable):
    return client.patch("/partner-settings", json={"isDiscoverable": is_discoverable})


def list_candidate_names(client, km=25):
    page = client.get("/partners", params={"km": km}).raise_for_status().json()
    return [candidate["displayName"] for candidate in page["items"]]


def post_link(client, action, other):
    return client.post("/partner-links", json={"userId": other.user_id, "action": action})


def link_partners(first, second):
    post_link(first, "request", second).raise_for_status()
    post_link(second, "accept", first).raise_for_status()


def block_user(client, other):
    client.post("/blocks", json={"userId": other.user_id}).raise_for_status()


def get_crew(client, crew_id):
    return client.get(f"/crews/{crew_id}").raise_for_status().json()


def join_crew(client, invite_code):
    return client.post("/crews/join", json={"inviteCode": invite_code})


def create_crew(owner, *members, time_zone="UTC"):
    response = owner.post("/crews", json={"name": "Dawn Patrol", "timeZone": time_zone})
    crew_id = response.raise_for_status().json()["id"]
    for member in members:
        join_crew(member, get_crew(owner, crew_id)["inviteCode"]).raise_for_status()
    return crew_id


def log_workout(client, date=None, **fields):
    """Save a workout dated `date`, or today, and return its id."""
    workout = build_workout(date or get_utc_now().date(), **fields)
    client.save("workout", workout)
    return workout["id"]


def give_heart(client, workout_id):
    return client.post("/hearts", json={"sessionId": workout_id})


def list_feed(client, crew_id):
    return client.get(f"/crews/{crew_id}/workouts").raise_for_status().json()["items"]
