"""The "Future You" note, which comes from the body forecast and never from the picture."""

from ironline.photos.schemas import FutureYou, PhotoUploadFields, WeightDirection

MAX_STEADY_WEEKLY_RATE_KG = 0.05
# A line through weigh-ins on consecutive days can be far steeper than any body changes.
MAX_PLAUSIBLE_WEEKLY_RATE_KG = 2.5
MIN_PLAUSIBLE_BODY_FAT_PCT = 3
MAX_PLAUSIBLE_BODY_FAT_PCT = 60


def classify_weekly_rate(weekly_rate_kg: float) -> WeightDirection:
    if abs(weekly_rate_kg) < MAX_STEADY_WEEKLY_RATE_KG:
        return WeightDirection.STEADY
    return WeightDirection.LOSING if weekly_rate_kg < 0 else WeightDirection.GAINING


def project_future_you(fields: PhotoUploadFields) -> FutureYou | None:
    """Return None when the phone sent no forecast, or an implausible one."""
    if (
        fields.forecast_date is None
        or fields.forecast_weight_kg is None
        or fields.weekly_rate_kg is None
        or abs(fields.weekly_rate_kg) > MAX_PLAUSIBLE_WEEKLY_RATE_KG
    ):
        return None
    body_fat_pct = fields.forecast_body_fat_pct or 0
    has_body_fat = MIN_PLAUSIBLE_BODY_FAT_PCT <= body_fat_pct <= MAX_PLAUSIBLE_BODY_FAT_PCT
    return FutureYou(
        direction=classify_weekly_rate(fields.weekly_rate_kg),
        date=fields.forecast_date,
        weight_kg=fields.forecast_weight_kg,
        weekly_rate_kg=fields.weekly_rate_kg,
        body_fat_pct=body_fat_pct if has_body_fat else None,
    )
