"""The demo lifter's body entries, recovery check-ins and meals. Each depends only on its date."""

from datetime import date, timedelta
from random import Random

import numpy as np

from dev.seed.rows import derive_id, to_timestamp_ms
from ironline.logs.schemas import BodyEntryRow, MealRow, RecoveryCheckinRow

# A slow bulk, a cut, a second bulk and a slow cut.
BODY_WEEKS = (0, 40, 60, 76, 96, 104)
BODYWEIGHTS_KG = (76.5, 82, 85, 80.5, 84.6, 82.6)
BODY_FAT_PCTS = (18.5, 18, 19.5, 14.5, 16.4, 14.8)
WEIGH_IN_WEEKDAYS = (0, 3, 5)
RECENT_DAY_COUNT = 60

MEAL_OPTIONS_BY_HOUR = {
    8: [
        ("Oats, whey and berries", 620, 42),
        ("Eggs on toast", 560, 32),
        ("Skyr and granola", 510, 36),
    ],
    12: [("Chicken and rice", 780, 55), ("Tuna pasta", 720, 46), ("Burrito bowl", 850, 48)],
    16: [("Protein shake and banana", 310, 28), ("Cottage cheese and fruit", 280, 26)],
    20: [("Salmon and potatoes", 790, 45), ("Beef stir-fry", 820, 52), ("Lentil curry", 700, 32)],
}


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + timedelta(days=index) for index in range((last_day - first_day).days + 1)]


def build_body_entries(user_id: str, first_monday: date, today: date) -> list[BodyEntryRow]:
    entries = []
    for day in list_days(first_monday, today):
        if day.weekday() not in WEIGH_IN_WEEKDAYS:
            continue
        random = Random(f"body:{day}")
        week = (day - first_monday).days / 7
        weight_kg = np.interp(week, BODY_WEEKS, BODYWEIGHTS_KG) + random.gauss(0, 0.2)
        body_fat_pct = np.interp(week, BODY_WEEKS, BODY_FAT_PCTS) + random.gauss(0, 0.15)
        entries.append(
            BodyEntryRow(
                id=derive_id(user_id, f"body:{day}"),
                date=day,
                weight_kg=round(weight_kg, 1),
                body_fat_pct=round(body_fat_pct, 1) if day.weekday() == 0 else None,
            )
        )
    return entries


def build_recovery_checkins(user_id: str, today: date) -> list[RecoveryCheckinRow]:
    checkins = []
    for day in list_days(today - timedelta(days=RECENT_DAY_COUNT), today):
        random = Random(f"recovery:{day}")
        sleep_hours = random.choice((6, 6.5, 7, 7.5, 7.5, 8, 8, 8.5))
        sleep_quality = random.choice((3, 4, 4, 4, 5, 5))
        soreness = random.choice((1, 1, 2, 2, 3))
        readiness = 20 * sleep_quality * min(sleep_hours / 8, 1) - 10 * (soreness - 1)
        checkins.append(
            RecoveryCheckinRow(
                id=f"{user_id}:{day}",
                date=day,
                sleep_hours=sleep_hours,
                sleep_quality=sleep_quality,
                soreness=soreness,
                readiness=int(readiness + 0.5),
            )
        )
    return checkins


def build_meals(user_id: str, today: date) -> list[MealRow]:
    """Today's afternoon and evening meals are left for the user to log."""
    meals = []
    for day in list_days(today - timedelta(days=RECENT_DAY_COUNT), today):
        random = Random(f"meals:{day}")
        for hour, options in MEAL_OPTIONS_BY_HOUR.items():
            if day == today and hour > 12:
                break
            name, kcal, protein_g = random.choice(options)
            meals.append(
                MealRow(
                    id=derive_id(user_id, f"meal:{day}:{hour}"),
                    date=day,
                    name=name,
                    kcal=kcal,
                    protein_g=protein_g,
                    logged_at_ms=to_timestamp_ms(day, hour),
                )
            )
    return meals
