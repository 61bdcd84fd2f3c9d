from sqlalchemy.orm import Session

from ironline.cities.table import find_city
from ironline.errors import NotFoundError
from ironline.partners.errors import AdultsOnlyError
from ironline.partners.geography import Coordinates, round_coordinates
from ironline.partners.lifters import ADULT_AGE, get_gym_coordinates, load_lifter, load_lifters
from ironline.partners.models import PartnerSettings
from ironline.partners.schemas import (
    CityChoice,
    DevicePosition,
    GymLocation,
    PartnerSettingsResponse,
    PartnerSettingsUpdate,
)


def load_partner_settings(session: Session, user_id: str) -> PartnerSettingsResponse:
    settings = session.get(PartnerSettings, user_id)
    if settings is None:
        return PartnerSettingsResponse(is_discoverable=False, gym_location=None, contact_line="")
    # Onboarding saves the gym location before the profile exists.
    lifter = load_lifters(session, [user_id]).get(user_id)
    has_gym = get_gym_coordinates(settings) is not None
    return PartnerSettingsResponse(
        is_discoverable=lifter is not None and lifter.is_discoverable,
        gym_location=GymLocation(city_name=settings.gym_city_name) if has_gym else None,
        contact_line=settings.contact_line,
    )


def apply_settings_update(session: Session, user_id: str, update: PartnerSettingsUpdate) -> None:
    if update.is_discoverable and not load_lifter(session, user_id).is_adult:
        raise AdultsOnlyError(f"discovery requires an age of {ADULT_AGE}", min=ADULT_AGE)
    settings = _get_or_create_settings(session, user_id)
    if update.is_discoverable is not None:
        settings.discoverable = update.is_discoverable
    if update.contact_line is not None:
        settings.contact_line = update.contact_line.strip()


def resolve_location(location: DevicePosition | CityChoice) -> tuple[Coordinates, str | None]:
    """Return the coordinates to store and, for a city, its name."""
    if isinstance(location, DevicePosition):
        return round_coordinates(location.latitude, location.longitude), None
    city = find_city(location.city_id)
    if city is None:
        raise NotFoundError(f"city {location.city_id} does not exist")
    return round_coordinates(city.latitude, city.longitude), city.name


def save_gym_location(
    session: Session, user_id: str, gym: Coordinates | None, city_name: str | None = None
) -> None:
    settings = _get_or_create_settings(session, user_id)
    settings.gym_lat, settings.gym_lng = gym or (None, None)
    settings.gym_city_name = city_name


def _get_or_create_settings(session: Session, user_id: str) -> PartnerSettings:
    settings = session.get(PartnerSettings, user_id) or PartnerSettings(user_id=user_id)
    session.add(settings)
    return settings
