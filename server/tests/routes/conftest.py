import pytest
from flask.testing import FlaskClient

from lacet.accounts.models import User
from tests.routes.builders import SimulatedDevice, create_device


@pytest.fixture
def device(client: FlaskClient, user: User) -> SimulatedDevice:
    return create_device(client, user)


@pytest.fixture
def other_user_device(client: FlaskClient) -> SimulatedDevice:
    return create_device(client)
