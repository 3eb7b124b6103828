from tests.routes.conftest import device, other_user_device

__all__ = ["device", "other_user_device"]
