from pydantic import Field
from pydantic_settings import BaseSettings


class RouteSettings(BaseSettings):
    # The app reconnects when it misses heartbeats, which it expects every 15 s at most.
    stream_heartbeat_interval_s: float = Field(default=15, gt=0, le=15)
