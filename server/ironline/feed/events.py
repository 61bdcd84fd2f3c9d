from ironline.database import Database
from ironline.feed.visibility import load_audience_ids
from ironline.realtime.events import CREW_CHANGED
from ironline.realtime.hub import EventHub


def publish_workout_change(database: Database, hub: EventHub, author_id: str) -> None:
    """Tell everyone who sees the workouts of `author_id` that one started, changed or is gone."""
    with database.read() as session:
        audience_ids = load_audience_ids(session, author_id)
    hub.publish(audience_ids, CREW_CHANGED)
