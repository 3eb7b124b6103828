"""Fills the development database. An interrupted seed is completed by the next run."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4, uuid5

import gpxpy
from flask import current_app
from gpxpy.gpx import GPXTrack
from sqlalchemy import select

from dev.accounts import DEV_ACCOUNTS
from dev.seed_catalog import SEED_ROUTES_BY_EMAIL, SeedRoute
from dev.settings import DEMO_EXTRACT_PATH, DEMO_RASTER_PATH, DEMO_REGION_DIRECTORY
from lacet.accounts.models import User
from lacet.clock import get_current_time
from lacet.database import db
from lacet.elevation.models import ElevationRaster
from lacet.enums import Language
from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_bbox, compute_track_stats
from lacet.map_data.regions import list_regions
from lacet.media.service import store_upload
from lacet.routes.enums import RouteKind
from lacet.routes.models import StoredRoute
from lacet.routes.schemas import RouteWrite, Waypoint
from lacet.routes.service import save_route

DEMO_REGION_NAME = "demo"
SEED_ID_NAMESPACE = UUID("6c616365-7400-4000-8000-000000000000")
PLANNED_LEG_COUNT = 5


def import_demo_region() -> None:
    if DEMO_REGION_NAME not in list_regions():
        _run_import_command("import-osm", DEMO_EXTRACT_PATH)
    # A raster is registered by its absolute path, which changes when the clone is moved.
    if str(DEMO_RASTER_PATH) not in db.session.scalars(select(ElevationRaster.path)).all():
        _run_import_command("import-elevation", DEMO_RASTER_PATH)


def seed_accounts() -> None:
    """The ids are fixed, so what a developer has edited or deleted is not created again."""
    for account in DEV_ACCOUNTS:
        user_id = uuid5(SEED_ID_NAMESPACE, account.email)
        user = db.session.get(User, user_id)
        if user is None:
            user = User(id=user_id, email=account.email, display_name=account.display_name)
            db.session.add(user)
            db.session.commit()
        if user.deletion_requested_at is None:
            _seed_routes(user_id, SEED_ROUTES_BY_EMAIL.get(account.email, []))


def _run_import_command(command: str, path: Path) -> None:
    arguments = ["map-data", command, DEMO_REGION_NAME, str(path)]
    result = current_app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
    if result.exit_code != 0:
        raise SystemExit(result.output)


def _seed_routes(owner_id: UUID, seed_routes: list[SeedRoute]) -> None:
    for seed_route in seed_routes:
        route_id = uuid5(owner_id, seed_route.file_stem)
        if db.session.get(StoredRoute, route_id) is None:
            photo_keys = [_upload_photo(owner_id, name) for name in seed_route.photo_names]
            save_route(owner_id, route_id, _build_route(seed_route, photo_keys), Language.FR)


def _upload_photo(owner_id: UUID, file_name: str) -> str:
    return store_upload(owner_id, (DEMO_REGION_DIRECTORY / "photos" / file_name).read_bytes())


def _build_route(seed_route: SeedRoute, photo_keys: list[str]) -> RouteWrite:
    gpx_path = DEMO_REGION_DIRECTORY / "routes" / f"{seed_route.file_stem}.gpx"
    [track] = gpxpy.parse(gpx_path.read_text(encoding="utf-8")).tracks
    created_at = get_current_time() - timedelta(days=seed_route.age_days)
    start_time, end_time = track.get_time_bounds()
    is_recorded = start_time is not None
    if start_time and end_time:
        time_shift = created_at.date() - start_time.date()
        track.adjust_time(time_shift)
        created_at = end_time + time_shift
    points = _read_points(track)
    stats = compute_track_stats(points)
    return RouteWrite(
        name=seed_route.name or track.name,
        description=seed_route.description or track.description,
        sport=track.type,
        kind=RouteKind.RECORDED if is_recorded else RouteKind.PLANNED,
        visibility=seed_route.visibility,
        is_privacy_trim_enabled=is_recorded,
        points=points,
        waypoints=[] if is_recorded else _select_waypoints(points),
        distance_m=stats.distance_m,
        climb_m=stats.climb_m,
        descent_m=stats.descent_m,
        duration_s=track.get_duration(),
        bbox=compute_bbox(points),
        source_route_id=None,
        file_key=None,
        photo_keys=photo_keys,
        created_at=created_at,
        updated_at=created_at,
        content_edit_ids=[uuid4()],
        visibility_edit_ids=[uuid4()],
    )


def _read_points(track: GPXTrack) -> list[TrackPoint]:
    [segment] = track.segments
    return [
        TrackPoint(lat=point.latitude, lon=point.longitude, ele=point.elevation, t=point.time)
        for point in segment.points
    ]


def _select_waypoints(points: list[TrackPoint]) -> list[Waypoint]:
    last_index = len(points) - 1
    indexes = [last_index * leg // PLANNED_LEG_COUNT for leg in range(PLANNED_LEG_COUNT + 1)]
    return [
        Waypoint(index=index, lat=points[index].lat, lon=points[index].lon, snapped=index > 0)
        for index in indexes
    ]
