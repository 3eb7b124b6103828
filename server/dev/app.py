from apiflask import APIFlask
from flask_cors import CORS

from dev import demo_terrain, mailbox
from dev.accounts import generate_dev_code
from dev.demo_tiles import create_demo_tile_source
from dev.social_sign_in import SimulatedTokenVerifier
from lacet.accounts.models import SocialProvider
from lacet.adapters import Adapters
from lacet.app import create_app
from lacet.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"
PREFLIGHT_MAX_AGE_S = 7200


def create_dev_app(settings: Settings) -> APIFlask:
    adapters = Adapters(
        mailer=mailbox.PrintingMailer(),
        generate_email_code=generate_dev_code,
        social_token_verifiers={
            provider: SimulatedTokenVerifier(provider) for provider in SocialProvider
        },
        apple_token_client=None,
        tile_source=create_demo_tile_source(settings),
    )
    app = create_app(settings, adapters)
    app.register_blueprint(mailbox.blueprint)
    app.register_blueprint(demo_terrain.blueprint)
    CORS(
        app,
        origins=[PREVIEW_ORIGIN_PATTERN],
        expose_headers=["Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_S,
    )
    return app
