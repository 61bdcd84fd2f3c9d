from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path

from pydantic_core import to_json

from ironline.clock import get_utc_now
from ironline.export.records import UserData
from ironline.export.spreadsheets import write_body_csv, write_workouts_csv
from ironline.sync.entities import Entity

# Raised when a field of `ironline.json` is removed or changes its meaning.
FORMAT_VERSION = 1


def generate_files(data: UserData, media_directory: Path) -> Iterator[tuple[str, bytes]]:
    """Yield the name and the content of each file of the export."""
    header = {"formatVersion": FORMAT_VERSION, "exportedAt": get_utc_now()}
    document = header | {"stats": data.stats, "rows": data.records | data.rows}
    yield "ironline.json", to_json(document, indent=2, by_alias=True)
    yield "workouts.csv", write_workouts_csv(data.rows[Entity.WORKOUT], data.rows[Entity.EXERCISE])
    yield "body.csv", write_body_csv(data.rows[Entity.BODY_ENTRY])

    for photo in data.records["photoCheckin"]:
        # The user can delete a photo while the archive is being sent.
        with suppress(FileNotFoundError):
            content = (media_directory / photo["imagePath"]).read_bytes()
            yield f"photos/{photo['date']}-{photo['id']}.jpg", content
