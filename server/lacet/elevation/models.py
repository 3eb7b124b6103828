from sqlalchemy.orm import Mapped, mapped_column

from lacet.database import Base


class ElevationRaster(Base):
    """Where workers find a region's terrain model. Each import makes a row with a new id."""

    __tablename__ = "elevation_rasters"

    id: Mapped[int] = mapped_column(primary_key=True)
    region: Mapped[str] = mapped_column(unique=True)
    path: Mapped[str]
    resolution_m: Mapped[float]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
